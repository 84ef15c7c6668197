import { createI18n } from '@rondalog/domain/i18n.js';

import { buildTextMessage } from '../mail/textMessage.js';

/** Returns the mail that tells `user` about a new `passkey`. */
export function buildPasskeyAddedMessage({ user, team, passkey, language }) {
  const { t } = createI18n(language);
  return buildTextMessage(t, user, {
    subject: t('mail.passkeyAdded.subject'),
    paragraphs: [
      t('mail.passkeyAdded.summary', { passkeyName: passkey.name, teamName: team.name }),
      t('mail.passkeyAdded.warning'),
    ],
  });
}
