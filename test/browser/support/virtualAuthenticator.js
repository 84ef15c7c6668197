import path from 'node:path';

import { DEV_DIRECTORY } from '../../../dev/stack/directories.js';

const SERVICE_PATH = path.join(DEV_DIRECTORY, 'browser/passkeys.js');
const PAGE_HTML = `<script type="module">
  import { createPasskeys } from '/passkeys.js';
  window.passkeys = createPasskeys();
</script>`;

/**
 * Gives the Playwright `page` a built-in authenticator whose user is always verified. Returns the
 * browser's `passkeys` service, which runs at the origin that `page` has open. Every URL is answered
 * from here, so no request leaves the browser.
 */
export async function addVirtualAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: PAGE_HTML }));
  await page.route('**/passkeys.js', (route) => route.fulfill({ path: SERVICE_PATH }));
  return {
    createCredential: (options) =>
      page.evaluate((json) => window.passkeys.createCredential(json), options),
    getCredential: (options) =>
      page.evaluate((json) => window.passkeys.getCredential(json), options),
  };
}
