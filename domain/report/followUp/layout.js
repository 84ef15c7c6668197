import { renderDocument } from '../document.js';
import { createFormatter } from '../formatter.js';
import { renderFindingsSection } from './findingsSection.js';
import { renderOverviewSection } from './overviewSection.js';
import { FOLLOW_UP_STYLES } from './styles.js';
import { renderSummarySection } from './summarySection.js';

/** As renderReportLayout, for the `content` of buildFollowUpContent. */
export function renderFollowUpLayout(content, { cssMargin, logoBase64 }) {
  const { language, createdAt } = content;
  const formatter = createFormatter(language, createdAt);
  const { t, formatTime } = formatter;
  const statusTime = t('followUp.pdf.statusTime', { time: formatTime(createdAt) });
  return renderDocument({
    language,
    title: `${t('followUp.pdf.title')} · ${statusTime}`,
    cssMargin,
    extraStyles: FOLLOW_UP_STYLES,
    sections: [
      renderSummarySection(formatter, content, logoBase64),
      renderOverviewSection(formatter, content),
      renderFindingsSection(formatter, content),
    ],
  });
}
