import { setImmediate } from "node:timers/promises";

const CHUNK_SIZE = 50;

/** Yields `items` a few at a time, and lets the event loop serve other requests between chunks. */
export async function* iterateChunks<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    yield items.slice(start, start + CHUNK_SIZE);
    await setImmediate();
  }
}
