import {
  SIGNATURE_HEIGHT,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_WIDTH,
  toSvgPath,
} from '../signature.js';
import { renderDetailList } from './blocks.js';
import { html } from './markup.js';

/** The section repeats what identifies the inspection, because it can be alone on its page. */
export function renderSignatureSection({ t, formatTime }, content, contentHash) {
  const { signature, completedAt, reportNumber, site, zone } = content;
  const details = [
    [t('pdf.signedBy'), signature.signerName],
    [t('pdf.signingTime'), formatTime(completedAt)],
    [t('terms.site'), site.name],
    [t('terms.zone'), zone.name],
  ];
  return html`<div class="unbreakable">
    <h2>${t('terms.signature')}</h2>
    <div class="columns signature">
      <svg
        viewBox="0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}"
        role="img"
        aria-label="${t('terms.signature')}"
      >
        <path d="${toSvgPath(signature.strokes)}" stroke-width="${SIGNATURE_STROKE_WIDTH}" />
      </svg>
      ${renderDetailList(details)}
    </div>
    <footer>
      <p>${t('pdf.reportNumber', { reportNumber })} · ${t('pdf.producer')}</p>
      <p>${t('pdf.contentHash', { contentHash })}</p>
    </footer>
  </div>`;
}
