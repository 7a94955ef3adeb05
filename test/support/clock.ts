/** Follows real time until a test moves or freezes it. */
export function createTestClock() {
  let offsetMs = 0;
  let frozenTime;

  const getCurrentTime = () => frozenTime ?? new Date(Date.now() + offsetMs);

  return {
    getCurrentTime,

    advance({ days = 0, minutes = 0, seconds = 0 }) {
      offsetMs += ((days * 24 * 60 + minutes) * 60 + seconds) * 1000;
    },

    reset() {
      offsetMs = 0;
    },

    async runFrozen(run) {
      frozenTime = getCurrentTime();
      try {
        return await run();
      } finally {
        frozenTime = undefined;
      }
    },
  };
}
