import { createI18n } from '../i18n.js';
import { formatTimestamp, getUtcOffset } from '../time.js';

/**
 * Returns `t`, which translates into `language`, and `formatTime`, which adds a local timestamp's
 * UTC offset if it differs from that of `documentTimestamp`.
 */
export function createFormatter(language, documentTimestamp) {
  const { t } = createI18n(language);

  function formatTime(localTimestamp) {
    const time = formatTimestamp(localTimestamp);
    const utcOffset = getUtcOffset(localTimestamp);
    return utcOffset === getUtcOffset(documentTimestamp)
      ? time
      : t('pdf.timeWithOffset', { time, utcOffset });
  }

  return { t, formatTime };
}
