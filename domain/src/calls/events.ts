export const callClientEventSchemas = {};
export type CallServerEvents = object;
