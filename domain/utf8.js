export function countUtf8Bytes(text) {
  return new TextEncoder().encode(text).length;
}
