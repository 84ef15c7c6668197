import { networkInterfaces } from 'node:os';

function formatExpoUrls(expoPort) {
  const urls = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${expoPort}`);
  return urls.join(' or ') || 'none: this computer is not on a network';
}

function formatLogins(logins) {
  const lines = logins.map(
    ({ email, role, teamName }) => `  ${email.padEnd(26)}${role.padEnd(13)}${teamName}`,
  );
  return lines.join('\n') || '  This database has no seeded login. Use one of its own users.';
}

function formatAppAddresses(expoPort) {
  return `  Browser  Open http://localhost:${expoPort}
  Phone    Join this computer's network, then scan Expo's QR code or enter the address in Expo Go.
           For a development build (npm run android, npm run ios), press s here first.
           Address: ${formatExpoUrls(expoPort)}`;
}

/** Returns the text that `npm run dev` prints once everything has started. */
export function formatInstructions({ PORT, DEV_EXPO_PORT }, logins) {
  return `
Rondalog is running. Press Ctrl-C to stop it.

${formatAppAddresses(DEV_EXPO_PORT)}
           The phone must be able to reach ports ${DEV_EXPO_PORT} and ${PORT}.
  API      http://localhost:${PORT}

Sign in with one of these addresses. The code is printed here; no mail is sent.

${formatLogins(logins)}
`;
}

/** As formatInstructions, for `npm run dev:fake`. */
export function formatFakeApiInstructions({ DEV_EXPO_PORT }, logins) {
  return `
Rondalog is running on the fake API. Press Ctrl-C to stop it.

${formatAppAddresses(DEV_EXPO_PORT)}

Sign in with one of these addresses. The code is behind the "Fake API" tab at the app's right edge.

${formatLogins(logins)}
`;
}

export function formatMailNotice({ recipients, subject, code }) {
  const addresses = recipients.join(', ');
  return code ? `Sign-in code for ${addresses}: ${code}` : `Mail to ${addresses}: ${subject}`;
}
