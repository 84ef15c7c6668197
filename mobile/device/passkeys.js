import Constants from 'expo-constants';
import { NativeModules } from 'react-native';
import { Passkey } from 'react-native-passkey';

const STATUSES_BY_ERROR_NAME = {
  // iOS also reports a missing passkey with this name.
  UserCancelled: 'cancelled',
  NoCredentials: 'missing',
  CredentialAlreadyExists: 'duplicate',
  NoCreateOption: 'unavailable',
  NotSupported: 'unavailable',
};

async function readResult(pendingCredential) {
  try {
    return { status: 'completed', credential: await pendingCredential };
  } catch (rejection) {
    // The library rejects with a plain `{ error, message }`.
    const status = STATUSES_BY_ERROR_NAME[rejection.error];
    if (!status) {
      throw new Error(`The passkey prompt failed with ${rejection.error}: ${rejection.message}`);
    }
    return { status };
  }
}

/** Needs Android 9 or later, and a build with an HTTPS server. Calls must not overlap. */
export function createPasskeys() {
  // Passkey.isSupported checks only the system's version, so it is true in Expo Go too.
  const isBuildSupported = Boolean(
    NativeModules.Passkey && Constants.expoConfig.extra?.passkeyDomain,
  );
  return {
    isSupported: isBuildSupported && Passkey.isSupported(),
    deviceName: Constants.deviceName ?? '',
    createCredential: (options) => readResult(Passkey.create(options)),
    getCredential: (options) => readResult(Passkey.get(options)),
  };
}
