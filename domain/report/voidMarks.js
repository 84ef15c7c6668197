import { renderNote } from './blocks.js';
import { html } from './html.js';

/** Says that the report is void. `voiderName` and `reason` are shown only if they are given. */
export function renderVoidNotice({ t, formatTime }, { voidedAt, voiderName, reason }) {
  return html`<div class="notice critical unbreakable">
    <h2>${t('voids.reportHeading')}</h2>
    <p>${t('voids.reportExplanation')}</p>
    ${renderNote(t('voids.voidedAt'), formatTime(voidedAt))}
    ${renderNote(t('voids.voidedBy'), voiderName)} ${renderNote(t('terms.reason'), reason)}
  </div>`;
}

/**
 * Returns the CSS that tiles `text` over all but the QR code. It uses no fixed element, which WebKit
 * may print only on the first page. A tile is shorter than the signature section, so the last page
 * has one too.
 */
export function buildWatermarkStyles(text) {
  const tile = html`<svg xmlns="http://www.w3.org/2000/svg" width="340" height="240">
    <text
      x="170"
      y="140"
      transform="rotate(-25 170 120)"
      text-anchor="middle"
      style="font: 700 58px Roboto, Arial, sans-serif; fill: #c62828; fill-opacity: 0.2"
    >
      ${text}
    </text>
  </svg>`;
  return `
body { position: relative; }
.qr-code { position: relative; z-index: 1; }
body::after {
  content: ""; position: absolute; top: 0; left: 0; width: 100%; height: 100%; pointer-events: none;
  background: url("data:image/svg+xml,${encodeURIComponent(tile.source)}");
}`;
}
