// Each factory keeps its own copy of the state, because a second tap can arrive before the render.

/** Calls `onChange(modalProps)` when a confirmation opens, and `onChange(null)` when it closes. */
export function createConfirmationActions(onChange) {
  let resolveConfirmation = null;

  return {
    requestConfirmation(modalProps) {
      // Replacing the open dialog would apply the user's next tap to another question.
      if (resolveConfirmation) {
        return Promise.resolve(false);
      }
      onChange(modalProps);
      return new Promise((resolve) => {
        resolveConfirmation = resolve;
      });
    },
    answerConfirmation(isConfirmed) {
      resolveConfirmation?.(isConfirmed);
      resolveConfirmation = null;
      onChange(null);
    },
  };
}

/**
 * Calls `onChange(failures)` with each unresolved `{ message, key?, onRetry?, link? }`, oldest first.
 * A later failure does not displace an earlier one, whose Retry may hold the only copy of a photo.
 */
export function createFailureActions(onChange) {
  let failures = [];
  const retriedFailures = new WeakSet();

  function removeFailures(isMatch) {
    if (failures.some(isMatch)) {
      failures = failures.filter((failure) => !isMatch(failure));
      onChange(failures);
    }
  }

  function clearFailure(key) {
    removeFailures((failure) => failure.key === key);
  }

  return {
    addFailure(failure) {
      if (failure.key) {
        clearFailure(failure.key);
      }
      failures = [...failures, failure];
      onChange(failures);
    },
    clearFailure,
    dismissFailures: (message) => removeFailures((failure) => failure.message === message),
    retryFailure(failure) {
      if (!retriedFailures.has(failure)) {
        retriedFailures.add(failure);
        failure.onRetry();
      }
    },
  };
}
