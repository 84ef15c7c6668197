import { renderChecklistSection } from './checklistSection.js';
import { renderDocument } from './document.js';
import { renderFindingsSection } from './findingsSection.js';
import { createFormatter } from './formatter.js';
import { renderSignatureSection } from './signatureSection.js';
import { renderSummarySection } from './summarySection.js';
import { buildWatermarkStyles, renderVoidNotice } from './voidMarks.js';

/** Returns the sections of the signed `content`. They show no score if it `isVoided`. */
export function renderReportSections(formatter, content, options) {
  const { contentHash, isVoided, logoBase64, verificationUrl } = options;
  return [
    renderSummarySection(formatter, content, { logoBase64, isVoided }),
    renderFindingsSection(formatter, content),
    renderChecklistSection(formatter, content, { isVoided }),
    renderSignatureSection(formatter, content, { contentHash, verificationUrl }),
  ];
}

/**
 * Returns the HTML document of the signed `content`, with a placeholder for each photo that
 * embedPhotos replaces. It needs the `contentHash`, and the `cssMargin` of renderDocument. Optional:
 * - `logoBase64`: the PNG data of the team's logo;
 * - `verificationUrl`: the result of getVerificationUrl;
 * - `voidRecord`: `{ voidedAt, voiderName, reason }`.
 */
export function renderReportLayout(content, { cssMargin, voidRecord, ...sectionOptions }) {
  const { language, completedAt, reportNumber } = content;
  const formatter = createFormatter(language, completedAt);
  const { t } = formatter;
  const isVoided = Boolean(voidRecord);
  const title = `${t('pdf.title')} · ${t('pdf.reportNumber', { reportNumber })}`;
  const sections = renderReportSections(formatter, content, { ...sectionOptions, isVoided });
  if (!isVoided) {
    return renderDocument({ language, title, cssMargin, sections });
  }
  return renderDocument({
    language,
    title: `${t('voids.stamp')} · ${title}`,
    cssMargin,
    sections: [renderVoidNotice(formatter, voidRecord), ...sections],
    extraStyles: buildWatermarkStyles(t('voids.stamp')),
  });
}
