/** `scheduleCall()` runs `callback` after `delayMs`, unless a call is already scheduled. */
export function createThrottledCall(callback, delayMs) {
  let timeoutId = null;

  function cancelCall() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function scheduleCall() {
    timeoutId ??= setTimeout(() => {
      timeoutId = null;
      callback();
    }, delayMs);
  }

  return { scheduleCall, cancelCall };
}
