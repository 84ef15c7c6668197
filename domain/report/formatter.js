import { createI18n } from '../i18n.js';
import { formatTimestamp, getUtcOffset } from '../time.js';

/**
 * Returns `t`, which translates into the content's `language`, and `formatTime`, which adds a local
 * timestamp's UTC offset if it differs from that of `completedAt`.
 */
export function createFormatter({ language, completedAt }) {
  const { t } = createI18n(language);

  function formatTime(localTimestamp) {
    const time = formatTimestamp(localTimestamp);
    const utcOffset = getUtcOffset(localTimestamp);
    return utcOffset === getUtcOffset(completedAt)
      ? time
      : t('pdf.timeWithOffset', { time, utcOffset });
  }

  return { t, formatTime };
}
