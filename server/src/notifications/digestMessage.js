import { countDaysBetween } from '@rondalog/domain/time.js';

import { createFormatter } from './formatter.js';
import { buildNotification, buildSection } from './layout.js';

/** Returns the digest of the date `today`. At least one of the lists in `content` is not empty. */
export function buildDigestMessage(recipient, content) {
  const { today, overdueFindings, readyFindings, missedRounds } = content;
  const { t, formatDate, formatFinding } = createFormatter(recipient.language);

  function formatOverdueFinding(finding) {
    const count = countDaysBetween(finding.dueDate, today);
    return { ...formatFinding(finding), warning: t('findings.daysOverdue', { count }) };
  }

  function formatRound({ schedule, dueDate }) {
    return {
      title: schedule.template?.name ?? schedule.zone.name,
      details: [
        [t('terms.site'), schedule.site.name],
        [t('terms.zone'), schedule.zone.name],
        [t('terms.inspector'), schedule.inspector.displayName],
        [t('schedules.interval'), t(`schedules.intervals.${schedule.interval}`)],
        [t('notifications.roundDueDate'), formatDate(dueDate)],
      ],
    };
  }

  const sections = [
    ['notifications.digest.overdue', overdueFindings, formatOverdueFinding],
    ['notifications.digest.readyToClose', readyFindings, formatFinding],
    ['notifications.digest.missed', missedRounds, formatRound],
  ]
    .filter(([, list]) => list.totalCount > 0)
    .map(([headingKey, list, formatRecord]) =>
      buildSection(t, {
        heading: t(headingKey, { count: list.totalCount }),
        ...list,
        formatRecord,
      }),
    );

  const date = formatDate(today);
  const counts = sections.map(({ heading }) => heading).join(', ');
  return buildNotification(t, recipient, {
    subject: t('notifications.digest.subject', { counts, date }),
    introduction: t(`notifications.digest.introduction.${recipient.user.role}`, { date }),
    sections,
    instruction: t('notifications.digest.instruction'),
    settingName: t('notifications.digest.setting'),
  });
}
