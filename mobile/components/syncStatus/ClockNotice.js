import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../format/dates.js';
import { useSyncOverview } from '../../hooks/sync.js';
import { Notice } from '../ui/Notice.js';

const MAX_CLOCK_OFFSET_MS = 5 * 60_000;

function selectExcessiveOffset({ clockOffsetMs }) {
  return Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS ? clockOffsetMs : null;
}

/** Warns if the phone's clock, which dates answers and signatures, differs from the server's. */
export function ClockNotice() {
  const { t } = useTranslation();
  const offsetMs = useSyncOverview(selectExcessiveOffset);
  if (!offsetMs) {
    return null;
  }
  const messageKey = offsetMs > 0 ? 'sync.clockBehind' : 'sync.clockAhead';
  return <Notice icon="time" message={t(messageKey, { duration: formatDuration(t, offsetMs) })} />;
}
