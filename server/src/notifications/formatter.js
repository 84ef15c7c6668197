import { createI18n } from '@rondalog/domain/i18n.js';
import { getLocalDate, getLocalTime } from '@rondalog/domain/time.js';

/** Returns `t`, `formatDate(date)` and `formatFinding(summary)` for `language`. */
export function createFormatter(language) {
  const { t } = createI18n(language);
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' });
  const formatDate = (date) => dateFormat.format(Date.parse(date));

  /** Returns the entry (see layout.js) for the summary `finding`. */
  function formatFinding(finding) {
    const { severity, createdAt, dueDate } = finding;
    return {
      title: finding.description,
      severity,
      details: [
        [t('findings.severity'), t(`terms.severity.${severity}`)],
        [t('terms.site'), finding.siteName],
        [t('terms.zone'), finding.zoneName],
        [t('terms.immediateAction'), finding.immediateAction],
        [t('notifications.reporter'), finding.reporterName],
        [
          t('notifications.recorded'),
          `${formatDate(getLocalDate(createdAt))}, ${getLocalTime(createdAt)}`,
        ],
        [t('notifications.status'), t(`terms.findingStatus.${finding.status}`)],
        [t('terms.correctiveAction'), finding.correctiveAction],
        [t('terms.responsible'), finding.responsibleName],
        [t('terms.dueDate'), dueDate && formatDate(dueDate)],
      ],
    };
  }

  return { t, formatDate, formatFinding };
}
