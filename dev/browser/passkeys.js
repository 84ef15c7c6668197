const STATUSES_BY_ERROR_NAME = {
  // Also the error when the browser has no passkey, which it does not reveal.
  NotAllowedError: 'cancelled',
  InvalidStateError: 'duplicate',
  NotSupportedError: 'unavailable',
};

async function readResult(pendingCredential) {
  try {
    return { status: 'completed', credential: (await pendingCredential).toJSON() };
  } catch (error) {
    const status = STATUSES_BY_ERROR_NAME[error.name];
    if (!status) {
      throw error;
    }
    return { status };
  }
}

/** The browser's own WebAuthn. The development server's passkeys belong to the domain localhost. */
export function createPasskeys() {
  const { PublicKeyCredential, location, navigator } = window;
  return {
    isSupported:
      location.hostname === 'localhost' &&
      Boolean(PublicKeyCredential?.parseCreationOptionsFromJSON),
    deviceName: 'Browser',
    createCredential(options) {
      const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
      return readResult(navigator.credentials.create({ publicKey }));
    },
    getCredential(options) {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
      return readResult(navigator.credentials.get({ publicKey }));
    },
  };
}
