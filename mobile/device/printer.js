import { MAX_REPORT_HTML_BYTES } from '@rondalog/domain/limits.js';
import { countUtf8Bytes } from '@rondalog/domain/utf8.js';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

export const printer = {
  // Android ignores the `margins` option.
  usesCssMargins: Platform.OS === 'android',

  /** Images must be `data:` URIs. The result may never settle, so the caller needs a timeout. */
  async printToFile({ html, paper: { width, height, margin } }) {
    const byteCount = countUtf8Bytes(html);
    if (byteCount > MAX_REPORT_HTML_BYTES) {
      throw new RangeError(`html has ${byteCount} bytes; the limit is ${MAX_REPORT_HTML_BYTES}.`);
    }
    const { uri } = await printToFileAsync({
      html,
      // Android takes integers only.
      width: Math.round(width),
      height: Math.round(height),
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise apply the system font scale.
      textZoom: 100,
    });
    return uri;
  },
};
