// An authenticator that makes real ES256 signatures, so that the server accepts its passkeys too.
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { encodeCBOR } from '@levischuck/tiny-cbor';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };
const COSE_LABELS = { keyType: 1, algorithm: 3, curve: -1, x: -2, y: -3 };
const COSE_VALUES = { ellipticCurve: 2, es256: -7, p256: 1 };
const AAGUID_BYTE_COUNT = 16;
const CREDENTIAL_ID_BYTE_COUNT = 16;

function hashData(data) {
  return createHash('sha256').update(data).digest();
}

function encodeMap(entries) {
  // Under Jest a Buffer is not an instance of the test's Uint8Array, which the encoder requires.
  const toCborValue = (value) => (Buffer.isBuffer(value) ? Uint8Array.from(value) : value);
  return Buffer.from(encodeCBOR(new Map(entries.map(([key, value]) => [key, toCborValue(value)]))));
}

function encodeAttestedCredential({ id, publicKey }) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return Buffer.concat([
    Buffer.alloc(AAGUID_BYTE_COUNT),
    Buffer.from([0, CREDENTIAL_ID_BYTE_COUNT]),
    Buffer.from(id, 'base64url'),
    encodeMap([
      [COSE_LABELS.keyType, COSE_VALUES.ellipticCurve],
      [COSE_LABELS.algorithm, COSE_VALUES.es256],
      [COSE_LABELS.curve, COSE_VALUES.p256],
      [COSE_LABELS.x, Buffer.from(x, 'base64url')],
      [COSE_LABELS.y, Buffer.from(y, 'base64url')],
    ]),
  ]);
}

function encodeAuthenticatorData({ rpId, isUserVerified = true, signatureCount = 0 }, flags = 0) {
  const verificationFlag = isUserVerified ? FLAGS.userVerified : 0;
  const countBytes = Buffer.alloc(4);
  countBytes.writeUInt32BE(signatureCount);
  const flagBytes = Buffer.from([flags | FLAGS.userPresent | verificationFlag]);
  return Buffer.concat([hashData(rpId), flagBytes, countBytes]);
}

function encodeClientData(type, { challenge, rpId, origin = `https://${rpId}` }) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function buildResult({ id }, responseBytes) {
  const response = Object.fromEntries(
    Object.entries(responseBytes).map(([name, bytes]) => [name, bytes.toString('base64url')]),
  );
  return { status: 'completed', credential: { id, rawId: id, type: 'public-key', response } };
}

/**
 * Returns the `passkeys` service, which signs in with its newest passkey. A test may add `origin`,
 * `isUserVerified`, `signatureCount` or `attestationFormat` to the server's options.
 */
export function createFakePasskeys() {
  const keys = [];
  return {
    isSupported: true,
    deviceName: 'Pixel 8',

    async createCredential({
      rp,
      user,
      excludeCredentials,
      attestationFormat = 'none',
      ...options
    }) {
      if (excludeCredentials.some(({ id }) => keys.some((key) => key.id === id))) {
        return { status: 'duplicate' };
      }
      const request = { ...options, rpId: rp.id };
      const key = {
        ...generateKeyPairSync('ec', { namedCurve: 'P-256' }),
        id: randomBytes(CREDENTIAL_ID_BYTE_COUNT).toString('base64url'),
        userHandle: Buffer.from(user.id, 'base64url'),
      };
      keys.push(key);
      const authenticatorData = Buffer.concat([
        encodeAuthenticatorData(request, FLAGS.attestedCredential),
        encodeAttestedCredential(key),
      ]);
      return buildResult(key, {
        clientDataJSON: encodeClientData('webauthn.create', request),
        attestationObject: encodeMap([
          ['fmt', attestationFormat],
          ['attStmt', new Map()],
          ['authData', authenticatorData],
        ]),
      });
    },

    async getCredential(request) {
      const key = keys.at(-1);
      if (!key) {
        return { status: 'missing' };
      }
      const clientDataJSON = encodeClientData('webauthn.get', request);
      const authenticatorData = encodeAuthenticatorData(request);
      const signedData = Buffer.concat([authenticatorData, hashData(clientDataJSON)]);
      return buildResult(key, {
        clientDataJSON,
        authenticatorData,
        signature: sign('sha256', signedData, key.privateKey),
        userHandle: key.userHandle,
      });
    },
  };
}
