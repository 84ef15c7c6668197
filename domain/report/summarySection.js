import { computeScore, countAnswers } from '../answers.js';
import { getUtcOffset } from '../time.js';
import { renderCount, renderDetailList } from './blocks.js';
import { html } from './html.js';
import { renderTeamHeading } from './teamHeading.js';

function renderScore({ t }, score) {
  if (score === null) {
    return html`<b>${t('pdf.noScore')}</b>`;
  }
  return html`<b class="score-value">${t('pdf.score', { score })}</b> ${t('pdf.scoreCaption')}`;
}

function renderHeader(formatter, { team, reportNumber }, counts, { logoBase64, isVoided }) {
  const { t } = formatter;
  return html`<header class="columns">
    <div class="main-column">
      ${renderTeamHeading(team.name, logoBase64)}
      <h1>${t('pdf.title')}</h1>
      <p class="secondary">${t('pdf.reportNumber', { reportNumber })}</p>
    </div>
    <div class="score">
      <p>${renderScore(formatter, isVoided ? null : computeScore(counts))}</p>
      <p class="secondary">${t('pdf.answeredCount', counts)}</p>
    </div>
  </header>`;
}

function listInspectionDetails({ t, formatTime }, content) {
  const { template, timeZone, completedAt } = content;
  return [
    [t('terms.site'), content.site.name],
    [t('terms.zone'), content.zone.name],
    [t('terms.type'), t(`terms.inspectionType.${content.type}`)],
    [t('terms.template'), t('terms.templateVersion', { replace: template })],
    [t('terms.started'), formatTime(content.startedAt)],
    [t('terms.signed'), formatTime(completedAt)],
    [t('terms.inspector'), content.inspector.displayName],
    [t('terms.timeZone'), t('pdf.timeZone', { timeZone, utcOffset: getUtcOffset(completedAt) })],
    [t('terms.equipmentId'), content.equipmentId],
  ];
}

function renderFindingCounts({ t }, { findings, stillOpenFindings }) {
  if (stillOpenFindings.length === 0) {
    return renderCount(t('terms.findings'), findings.length, 'findings');
  }
  return html`${renderCount(t('earlier.newFindings'), findings.length, 'findings')}
  ${renderCount(t('earlier.stillOpenCount'), stillOpenFindings.length, 'still-open')}`;
}

function renderCounts(formatter, counts, content) {
  const { t } = formatter;
  const unansweredCount = counts.itemCount - counts.answeredCount;
  return html`<ul class="counts">
    ${renderCount(t('terms.answer.compliant'), counts.compliantCount, 'compliant')}
    ${renderCount(t('terms.answer.noncompliant'), counts.noncompliantCount, 'noncompliant')}
    ${renderCount(t('terms.answer.na'), counts.notApplicableCount, 'na')}
    ${renderCount(t('terms.answer.unanswered'), unansweredCount, 'unanswered')}
    ${renderFindingCounts(formatter, content)}
  </ul>`;
}

// The remarks always start in the upper part of the first page, so they can break anywhere.
function renderRemarks({ t }, remarks) {
  return html`<h2>${t('terms.remarks')}</h2>
    <p class="user-text">${remarks}</p>`;
}

export function renderSummarySection(formatter, content, { logoBase64, isVoided }) {
  const counts = countAnswers(content.items);
  return [
    renderHeader(formatter, content, counts, { logoBase64, isVoided }),
    renderDetailList(listInspectionDetails(formatter, content)),
    renderCounts(formatter, counts, content),
    content.remarks && renderRemarks(formatter, content.remarks),
  ];
}
