/** Undoes two defaults that slow down React's development build. */

// React captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// React reads the clock for each component, and the preset's `jest.fn` keeps every call.
globalThis.performance.now = Date.now;
