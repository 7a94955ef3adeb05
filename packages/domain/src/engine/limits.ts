/** Limits shared by the server and its clients. docs/api.md lists them for API users. */
export const MAX_INPUT_BYTES = 1024 * 1024;
export const MAX_SOCKET_MESSAGE_BYTES = 2 * MAX_INPUT_BYTES;
export const MAX_INPUT_DEPTH = 32;
export const MAX_PAGE_SIZE = 2000;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_COMMANDS_IN_FLIGHT = 100;
