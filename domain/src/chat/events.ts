export const chatClientEventSchemas = {};
export type ChatServerEvents = object;
