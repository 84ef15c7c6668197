import { createI18n, createTermCache } from '../i18n.js';
import { formatTimestamp, getUtcOffset } from '../time.js';

/**
 * Returns `t`, which translates into `language`, its cached form `getTerm`, and `formatTime`, which adds
 * a local timestamp's UTC offset if it differs from that of `documentTimestamp`.
 */
export function createFormatter(language, documentTimestamp) {
  const i18n = createI18n(language);
  const { t } = i18n;

  function formatTime(localTimestamp) {
    const time = formatTimestamp(localTimestamp);
    const utcOffset = getUtcOffset(localTimestamp);
    return utcOffset === getUtcOffset(documentTimestamp)
      ? time
      : t('pdf.timeWithOffset', { time, utcOffset });
  }

  return { t, getTerm: createTermCache(i18n), formatTime };
}
