/** Run in reverse order after the last test of the file. */
export const cleanups = [];
