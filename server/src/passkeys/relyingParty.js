function toAndroidOrigin(fingerprint) {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

/** Returns the domain (`id`) to which passkeys belong, and the `origins` that may use them. */
export function getRelyingParty(configService) {
  // An iOS app reports this origin whatever the server's port.
  const defaultOrigin = `https://${new URL(configService.get('PUBLIC_URL')).hostname}`;
  const { hostname, origin } = new URL(configService.get('PASSKEY_ORIGIN') ?? defaultOrigin);
  const fingerprints = configService.get('ANDROID_CERTIFICATE_FINGERPRINTS') ?? [];
  return { id: hostname, origins: [origin, ...fingerprints.map(toAndroidOrigin)] };
}
