import {
  deletePasskey,
  fetchAuthenticationOptions,
  fetchRegistrationOptions,
  verifyAuthentication,
  verifyRegistration,
} from '../api/passkeys.js';
import { AppError } from '../errors.js';

/** Returns the credential from the system's prompt, or throws an AppError that says why it has none. */
async function readCredential(pendingResult) {
  const { status, credential } = await pendingResult.catch((error) => {
    throw new AppError('passkey_failed', 'The passkey prompt failed', { cause: error });
  });
  if (status !== 'completed') {
    throw new AppError(`passkey_${status}`, `The passkey prompt ended with status ${status}`);
  }
  return credential;
}

export async function addPasskey(context, name) {
  const options = await fetchRegistrationOptions(context);
  const credential = await readCredential(context.passkeys.createCredential(options));
  return verifyRegistration(context, { name, challenge: options.challenge, credential });
}

export async function removePasskey(context, passkeyId) {
  try {
    await deletePasskey(context, passkeyId);
  } catch (error) {
    // An earlier attempt, whose reply was lost, has removed it.
    if (error.code !== 'not_found') {
      throw error;
    }
  }
}

/** Returns `{ accessToken, refreshToken, user }` for the passkey that the user chooses. */
export async function authenticateWithPasskey(services) {
  const options = await fetchAuthenticationOptions(services);
  const credential = await readCredential(services.passkeys.getCredential(options));
  return verifyAuthentication(services, { challenge: options.challenge, credential });
}
