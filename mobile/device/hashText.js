import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/**
 * Returns the hexadecimal SHA-256 of `text` in UTF-8. In JavaScript without a JIT, hashing a large
 * signed content would block the app.
 */
export function hashText(text) {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
