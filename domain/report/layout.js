import { renderChecklistSection } from './checklistSection.js';
import { renderFindingsSection } from './findingsSection.js';
import { createFormatter } from './formatter.js';
import { createMarkup, html } from './markup.js';
import { buildPageRule } from './pageRule.js';
import { renderSignatureSection } from './signatureSection.js';
import { PREVIEW_STYLES, REPORT_STYLES } from './styles.js';
import { renderSummarySection } from './summarySection.js';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/**
 * Returns the HTML document of the signed `content`, with a placeholder for each photo that
 * embedPhotos replaces. `cssMargin` is the page margin in points, or null if the printer adds it.
 */
export function renderReportLayout(content, { contentHash, cssMargin }) {
  const formatter = createFormatter(content);
  const { t } = formatter;
  const { reportNumber } = content;
  const title = `${t('pdf.title')} · ${t('pdf.reportNumber', { reportNumber })}`;
  const pageRule = cssMargin === null ? '' : buildPageRule(cssMargin, title);

  return html`<!doctype html>
    <html lang="${content.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${createMarkup(`<style>${pageRule}${REPORT_STYLES}${PREVIEW_STYLES}</style>`)}
      </head>
      <body>
        <section>${renderSummarySection(formatter, content)}</section>
        <section>${renderFindingsSection(formatter, content)}</section>
        <section>${renderChecklistSection(formatter, content)}</section>
        <section>${renderSignatureSection(formatter, content, contentHash)}</section>
      </body>
    </html>`.source;
}
