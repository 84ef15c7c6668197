import { renderChecklistSection } from './checklistSection.js';
import { renderDocument } from './document.js';
import { renderFindingsSection } from './findingsSection.js';
import { createFormatter } from './formatter.js';
import { renderSignatureSection } from './signatureSection.js';
import { renderSummarySection } from './summarySection.js';

/**
 * Returns the HTML document of the signed `content`, with a placeholder for each photo that
 * embedPhotos replaces. `cssMargin` is that of renderDocument, and the optional `logoBase64` is
 * the PNG data of the team's logo.
 */
export function renderReportLayout(content, { contentHash, cssMargin, logoBase64 }) {
  const { language, completedAt, reportNumber } = content;
  const formatter = createFormatter(language, completedAt);
  const { t } = formatter;
  return renderDocument({
    language,
    title: `${t('pdf.title')} · ${t('pdf.reportNumber', { reportNumber })}`,
    cssMargin,
    sections: [
      renderSummarySection(formatter, content, logoBase64),
      renderFindingsSection(formatter, content),
      renderChecklistSection(formatter, content),
      renderSignatureSection(formatter, content, contentHash),
    ],
  });
}
