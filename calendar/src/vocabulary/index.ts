export * from "./anchors.ts";
export * from "./citations.ts";
export * from "./conditions.ts";
export * from "./offsets.ts";
export * from "./rule-definition.ts";
export * from "./schedules.ts";
