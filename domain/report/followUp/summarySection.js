import { FINDING_STATUSES } from '../../findings.js';
import { getUtcOffset } from '../../time.js';
import { renderCount, renderDetailList } from '../blocks.js';
import { html } from '../html.js';
import { renderTeamHeading } from '../teamHeading.js';

function countByStatus(findings, status) {
  return findings.filter((finding) => finding.status === status).length;
}

function renderHeader({ t, formatTime }, { teamName, createdAt, findings }, logoBase64) {
  return html`<header class="columns">
    <div class="main-column">
      ${renderTeamHeading(teamName, logoBase64)}
      <h1>${t('followUp.pdf.title')}</h1>
      <p><b>${t('followUp.pdf.statusTime', { time: formatTime(createdAt) })}</b></p>
    </div>
    <div class="score">
      <p>
        <b class="score-value">${findings.length}</b>
        ${t('followUp.pdf.countCaption', { count: findings.length })}
      </p>
    </div>
  </header>`;
}

function listDocumentDetails({ t, formatTime }, content) {
  const { createdAt, lastSyncAt, timeZone } = content;
  const syncTime = lastSyncAt ? formatTime(lastSyncAt) : t('followUp.pdf.neverSynced');
  return [
    [t('followUp.pdf.scope'), content.scope],
    [t('followUp.pdf.author'), content.authorName],
    [t('followUp.pdf.lastSync'), syncTime],
    [t('terms.timeZone'), t('pdf.timeZone', { timeZone, utcOffset: getUtcOffset(createdAt) })],
  ];
}

/** Omits a status with no findings, because the filter may have excluded it. */
function renderCounts({ t }, findings) {
  const statuses = FINDING_STATUSES.filter((status) => countByStatus(findings, status) > 0);
  const statusCounts = statuses.map((status) =>
    renderCount(t(`terms.findingStatus.${status}`), countByStatus(findings, status), status),
  );
  const overdueCount = findings.filter((finding) => finding.overdueDayCount > 0).length;
  return html`<ul class="counts">
    ${statusCounts} ${renderCount(t('followUp.pdf.overdueCount'), overdueCount, 'overdue')}
  </ul>`;
}

export function renderSummarySection(formatter, content, logoBase64) {
  return [
    renderHeader(formatter, content, logoBase64),
    renderDetailList(listDocumentDetails(formatter, content)),
    renderCounts(formatter, content.findings),
    html`<p class="secondary disclaimer">${formatter.t('followUp.pdf.disclaimer')}</p>`,
  ];
}
