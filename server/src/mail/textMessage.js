/** Returns a plain-text mail to `user`: a greeting translated by `t`, and then the `paragraphs`. */
export function buildTextMessage(t, { displayName, email }, { subject, paragraphs }) {
  return {
    to: { name: displayName, address: email },
    subject,
    text: [t('mail.greeting', { displayName }), ...paragraphs].join('\n\n'),
  };
}
