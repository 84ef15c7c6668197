import { createI18n } from '@rondalog/domain/i18n.js';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@rondalog/domain/limits.js';

import { buildTextMessage } from '../mail/textMessage.js';

/** Returns the plain-text mail that gives `code` to `user` (loaded with its `team`). */
export function buildSignInCodeMessage({ user, code, language }) {
  const { t } = createI18n(language);
  return buildTextMessage(t, user, {
    subject: t('mail.signInCode.subject', { code }),
    paragraphs: [
      t('mail.signInCode.instruction', { teamName: user.team.name }),
      code,
      t('mail.signInCode.validity', { minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES }),
      t('mail.signInCode.warning'),
    ],
  });
}
