import { createI18n } from '@rondalog/domain/i18n.js';

import { buildTextMessage } from '../mail/textMessage.js';

/** Returns the mail that tells `user` that `supervisor` added them to `team`, in its language. */
export function buildWelcomeMessage({ user, supervisor, team }) {
  const { t } = createI18n(team.language);
  const values = {
    teamName: team.name,
    email: user.email,
    supervisorName: supervisor.displayName,
    supervisorEmail: supervisor.email,
  };
  return buildTextMessage(t, user, {
    subject: t('mail.welcome.subject', values),
    paragraphs: [
      t(`mail.welcome.summary.${user.role}`, values),
      t('mail.welcome.instruction', values),
      t('mail.welcome.contact', values),
    ],
  });
}
