import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { SIGN_IN_CODE_LENGTH } from '@rondalog/domain/limits.js';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './ports.js';

const MESSAGE_TIMEOUT_MS = 20_000;
const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`, 'm');

async function parseMessage(stream, session) {
  const { from, to, subject, text, html } = await PostalMime.parse(await buffer(stream));
  return {
    sender: from.address,
    recipients: session.envelope.rcptTo.map(({ address }) => address),
    recipientName: to[0].name,
    subject,
    text,
    html,
    code: text?.match(CODE_PATTERN)?.[0] ?? null,
  };
}

/**
 * Starts an SMTP server on a free loopback port that accepts all mail and delivers none. A message
 * is `{ sender, recipients, recipientName, subject, text, html, code }`; `code` is the sign-in code
 * or null.
 */
export async function startSmtpSink() {
  const unreadMessages = [];
  const events = new EventEmitter().setMaxListeners(0);

  function storeMessage(message) {
    unreadMessages.push(message);
    events.emit('message', message);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream, session).then(storeMessage).then(callback, callback);
    },
  });
  server.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  /** Removes and returns the oldest unread message to `email`, or returns null. */
  function takeMessage(email) {
    const index = unreadMessages.findIndex(({ recipients }) => recipients.includes(email));
    return index === -1 ? null : unreadMessages.splice(index, 1)[0];
  }

  /** Removes and returns all unread messages to `email`, oldest first. */
  function takeMessages(email) {
    const message = takeMessage(email);
    return message ? [message, ...takeMessages(email)] : [];
  }

  /** As `takeMessage`, but waits until there is one. It may have arrived before the call. */
  async function waitForMessage(email) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    let message = takeMessage(email);
    while (!message) {
      await once(events, 'message', { signal }).catch(() => {
        throw new Error(`No mail to ${email} arrived within ${MESSAGE_TIMEOUT_MS} ms`);
      });
      message = takeMessage(email);
    }
    return message;
  }

  /** Returns the next sign-in code mailed to `email`, and discards other mail before it. */
  async function waitForCode(email) {
    const { code } = await waitForMessage(email);
    return code ?? waitForCode(email);
  }

  return {
    url: `smtp://${LOOPBACK_HOST}:${listener.address().port}`,
    subscribe: (listener) => events.on('message', listener),
    takeMessage,
    takeMessages,
    waitForMessage,
    waitForCode,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
