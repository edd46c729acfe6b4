import { lruMemoize } from "@reduxjs/toolkit";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";

/** Every shard of both lists, the library and the calendars most recently opened. */
const UNPACKED_VALUE_COUNT = 64;

/** A `Value` as JSON, deflated and base64-encoded. `packedType` exists only for type checking. */
export type Packed<Value> = string & { readonly packedType?: Value };

export function packValue<Value>(value: Value): Packed<Value> {
  const bytes = deflateSync(strToU8(JSON.stringify(value)));
  return btoa(strFromU8(bytes, true));
}

function decodeValue<Value>(packed: Packed<Value>): Value {
  const bytes = inflateSync(strToU8(atob(packed), true));
  return JSON.parse(strFromU8(bytes)) as Value;
}

/** Results are memoized and shared between callers, which must not mutate them. */
export const unpackValue = lruMemoize(decodeValue, { maxSize: UNPACKED_VALUE_COUNT });
