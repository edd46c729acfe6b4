import AsyncStorage from "@react-native-async-storage/async-storage";
import uuid from "react-native-uuid";

/** Android cannot read an entry above about 2 MB. Packed values are ASCII, at one byte a character. */
const CHUNK_LENGTH = 1_000_000;

/** Each chunk starts with the UUID of its write, because an interrupted write leaves chunks of two values. */
const WRITE_ID_LENGTH = 36;

function getChunkKey(key: string, index: number): string {
  return `${key}:${index}`;
}

async function listChunkKeys(key: string): Promise<string[]> {
  const storedKeys = await AsyncStorage.getAllKeys();
  const chunkCount = storedKeys.filter((storedKey) => storedKey.startsWith(`${key}:`)).length;
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
}

async function writeChunks(key: string, value: string): Promise<void> {
  const writeId = uuid.v4();
  const chunkCount = Math.ceil(value.length / CHUNK_LENGTH);
  const chunks = Array.from({ length: chunkCount }, (_, index): [string, string] => [
    getChunkKey(key, index),
    writeId + value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  ]);
  const obsoleteKeys = (await listChunkKeys(key)).slice(chunkCount);
  if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
  if (chunks.length === 0) return;
  try {
    await AsyncStorage.multiSet(chunks);
  } catch (error) {
    // Otherwise the previous value would be restored at every start, and its chunks would keep the storage full.
    await AsyncStorage.multiRemove(chunks.map(([chunkKey]) => chunkKey));
    throw error;
  }
}

let latestWrite = Promise.resolve();

/** Serializes writes: redux-persist starts one without awaiting the previous one. */
function enqueueWrite(key: string, value: string): Promise<void> {
  const runWrite = (): Promise<void> => writeChunks(key, value);
  latestWrite = latestWrite.then(runWrite, runWrite);
  return latestWrite;
}

/** A redux-persist storage engine that splits each value across AsyncStorage entries. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkKeys = await listChunkKeys(key);
    if (chunkKeys.length === 0) return null;
    const chunks = (await AsyncStorage.multiGet(chunkKeys)).map(([, chunk]) => chunk ?? "");
    const writeIds = new Set(chunks.map((chunk) => chunk.slice(0, WRITE_ID_LENGTH)));
    return writeIds.size === 1 ? chunks.map((chunk) => chunk.slice(WRITE_ID_LENGTH)).join("") : null;
  },
  setItem: enqueueWrite,
  removeItem: (key: string): Promise<void> => enqueueWrite(key, ""),
};
