export const chatEventHandlers = {};
