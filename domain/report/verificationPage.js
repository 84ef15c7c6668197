// The public pages behind a report's verification link.
import { createI18n, DEFAULT_LANGUAGE, LANGUAGES } from '../i18n.js';
import { formatTimestamp, getUtcOffset, toLocalTimestamp } from '../time.js';
import { getTimestampInZone } from '../timeZones.js';
import { renderNote } from './blocks.js';
import { renderDocument } from './document.js';
import { createFormatter } from './formatter.js';
import { html } from './html.js';
import { renderReportSections } from './layout.js';
import { renderVoidNotice } from './voidMarks.js';

function omitPhotos(content) {
  const omitOwnerPhotos = (owner) => ({ ...owner, photos: [] });
  return {
    ...content,
    items: content.items.map(omitOwnerPhotos),
    findings: content.findings.map(omitOwnerPhotos),
  };
}

function renderReceipt({ t }, receivedAt, isVoided) {
  const time = t('pdf.timeWithOffset', {
    time: formatTimestamp(receivedAt),
    utcOffset: getUtcOffset(receivedAt),
  });
  const timeNote = renderNote(t('verification.receivedAt'), time);
  if (isVoided) {
    return html`<div class="notice">
      <p>${t('verification.voidedContent')}</p>
      ${timeNote}
    </div>`;
  }
  return html`<div class="notice compliant">
    <h2>${t('verification.found')}</h2>
    <p>${t('verification.compare')}</p>
    ${timeNote}
  </div>`;
}

/**
 * Returns the page of the signed `content`, which the server received at the epoch time
 * `receivedMs`. `voidedAt` is null unless it is void. A void's author and reason are not public.
 */
export function renderVerificationPage(content, { contentHash, receivedMs, voidedAt }) {
  const { language, completedAt, reportNumber, timeZone } = content;
  const formatter = createFormatter(language, completedAt);
  const receivedAt = getTimestampInZone(toLocalTimestamp(receivedMs, 0), timeZone);
  const isVoided = voidedAt !== null;
  return renderDocument({
    language,
    title: `${formatter.t('verification.title')} · ${reportNumber}`,
    cssMargin: null,
    sections: [
      [
        isVoided ? renderVoidNotice(formatter, { voidedAt }) : '',
        renderReceipt(formatter, receivedAt, isVoided),
      ],
      ...renderReportSections(formatter, omitPhotos(content), { contentHash, isVoided }),
    ],
  });
}

function renderNotFoundNotice(language) {
  const { t } = createI18n(language);
  return html`<div class="notice medium" lang="${language}">
    <h2>${t('verification.notFound')}</h2>
    <p>${t('verification.notSynced')}</p>
    <p>${t('verification.askSender')}</p>
  </div>`;
}

/** The page is in every language, because that of the report is unknown. */
export function renderNotFoundPage() {
  return renderDocument({
    language: DEFAULT_LANGUAGE,
    title: createI18n(DEFAULT_LANGUAGE).t('verification.title'),
    cssMargin: null,
    sections: [
      html`<header class="columns"><h1>Rondalog</h1></header>`,
      LANGUAGES.map(renderNotFoundNotice),
    ],
  });
}
