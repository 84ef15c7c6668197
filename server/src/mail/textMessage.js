import { encodeWord } from 'nodemailer/lib/mime-funcs';

const MAX_ENCODED_WORD_LENGTH = 52;

/** nodemailer leaves an ASCII header as it is, so a mail client would decode such a `text`. */
function resemblesEncodedWord(text) {
  return text.includes('=?');
}

/** Returns a plain-text mail to `user`: a greeting translated by `t`, and then the `paragraphs`. */
export function buildTextMessage(t, { displayName, email }, { subject, paragraphs }) {
  return {
    to: { name: resemblesEncodedWord(displayName) ? '' : displayName, address: email },
    subject: resemblesEncodedWord(subject)
      ? encodeWord(subject, 'B', MAX_ENCODED_WORD_LENGTH)
      : subject,
    text: [t('mail.greeting', { displayName }), ...paragraphs].join('\n\n'),
  };
}
