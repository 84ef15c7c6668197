import { SIGNATURE_HEIGHT, SIGNATURE_STROKE_WIDTH, SIGNATURE_WIDTH } from '../signature.js';
import { toSvgPath } from '../strokes.js';
import { renderDetailList } from './blocks.js';
import { html } from './html.js';
import { renderVerificationLink } from './verificationLink.js';

function renderSignature({ t }, strokes, details) {
  return html`<div class="columns signature">
    <svg
      viewBox="0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}"
      role="img"
      aria-label="${t('terms.signature')}"
    >
      <path d="${toSvgPath(strokes)}" stroke-width="${SIGNATURE_STROKE_WIDTH}" />
    </svg>
    ${renderDetailList(details)}
  </div>`;
}

function renderRepresentative(formatter, { signerName, role, statement, strokes, signedAt }) {
  const { t, formatTime } = formatter;
  const details = [
    [t('pdf.signedBy'), signerName],
    [t('representative.role'), role],
    [t('pdf.signingTime'), formatTime(signedAt)],
  ];
  return html`<div class="representative">
    <h3>${t('representative.title')}</h3>
    <p class="secondary">${statement}</p>
    ${renderSignature(formatter, strokes, details)}
  </div>`;
}

/** The section repeats what identifies the inspection, because it can be alone on its page. */
export function renderSignatureSection(formatter, content, { contentHash, verificationUrl }) {
  const { t, formatTime } = formatter;
  const { signature, representativeSignature, completedAt, reportNumber, site, zone } = content;
  const details = [
    [t('pdf.signedBy'), signature.signerName],
    [t('pdf.signingTime'), formatTime(completedAt)],
    [t('terms.site'), site.name],
    [t('terms.zone'), zone.name],
  ];
  return html`<div class="unbreakable">
    <h2>${t('terms.signature')}</h2>
    ${representativeSignature ? html`<h3>${t('terms.inspector')}</h3>` : ''}
    ${renderSignature(formatter, signature.strokes, details)}
    ${representativeSignature ? renderRepresentative(formatter, representativeSignature) : ''}
    ${verificationUrl ? renderVerificationLink(formatter, verificationUrl) : ''}
    <footer>
      <p>${t('pdf.reportNumber', { reportNumber })} · ${t('pdf.producer')}</p>
      <p>${t('pdf.contentHash', { contentHash })}</p>
    </footer>
  </div>`;
}
