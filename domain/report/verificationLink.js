import createQrCode from 'qrcode-generator';

import { createMarkup, html } from './html.js';

const AUTOMATIC_QR_VERSION = 0;
const QUIET_ZONE_MODULES = 4;

/** `publicUrl` is that of a pull reply, which is ASCII and has no trailing slash. */
export function getVerificationUrl(publicUrl, { inspectionId, contentHash }) {
  return `${publicUrl}/verify/${inspectionId}/${contentHash}`;
}

function renderQrCode(text) {
  const qrCode = createQrCode(AUTOMATIC_QR_VERSION, 'M');
  qrCode.addData(text);
  qrCode.make();
  return createMarkup(
    qrCode.createSvgTag({ cellSize: 1, margin: QUIET_ZONE_MODULES, scalable: true }),
  );
}

/** The link's text is the whole `url`, because a printer can drop the link itself. */
export function renderVerificationLink({ t }, url) {
  return html`<div class="verification">
    <div class="columns">
      <a class="qr-code" href="${url}" aria-label="${t('verification.qrCode')}">
        ${renderQrCode(url)}
      </a>
      <div class="main-column">
        <h3>${t('verification.linkHeading')}</h3>
        <p class="secondary">${t('verification.linkExplanation')}</p>
      </div>
    </div>
    <a class="verification-url" href="${url}">${url}</a>
  </div>`;
}
