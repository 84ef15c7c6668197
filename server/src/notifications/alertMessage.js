import { createFormatter } from './formatter.js';
import { buildNotification, buildSection } from './layout.js';

/** Returns the mail of an alert of `type` about the summaries `findings`, which `actor` pushed. */
export function buildAlertMessage(recipient, { type, actor, findings }) {
  const { t, formatFinding } = createFormatter(recipient.language);
  const [{ siteName, zoneName }] = findings;
  const values = {
    count: findings.length,
    location: `${siteName} · ${zoneName}`,
    teamName: recipient.team.name,
    actorName: actor.displayName,
  };
  return buildNotification(t, recipient, {
    subject: t(`notifications.${type}.subject`, values),
    introduction: t(`notifications.${type}.introduction`, values),
    sections: [
      buildSection(t, {
        records: findings,
        totalCount: findings.length,
        formatRecord: formatFinding,
      }),
    ],
    instruction: t(`notifications.${type}.instruction`),
    settingName: t(`notifications.${type}.setting`),
  });
}
