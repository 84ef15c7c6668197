import { prependHeading } from '../blocks.js';
import { html } from '../html.js';
import { renderOverdueBadge, renderStatusBadge } from './badges.js';

function renderRow(formatter, finding) {
  const { t } = formatter;
  const { severity, dueDate } = finding;
  const dueText = dueDate ? t('followUp.pdf.dueDate', { dueDate }) : t('followUp.pdf.noDueDate');
  return html`<div class="item">
    <div class="columns">
      <p class="item-number">${finding.findingNumber}</p>
      <div class="main-column">
        <p class="user-text">${finding.description}</p>
        <p class="secondary">
          <b class="severity ${severity}">${t(`terms.severity.${severity}`)}</b> ·
          ${finding.repeatOf ? html`<b class="repeat">${t('earlier.repeat')}</b> ·` : ''}
          <bdi>${finding.zoneName ?? ''}</bdi> · <bdi>${finding.siteName ?? ''}</bdi>
        </p>
      </div>
      <div class="status-column">
        <p>${renderOverdueBadge(formatter, finding)} ${renderStatusBadge(formatter, finding)}</p>
        <p class="secondary">${dueText}</p>
      </div>
    </div>
  </div>`;
}

/** Returns one row for each finding, or '' if there is only one. */
export function renderOverviewSection(formatter, { findings }) {
  if (findings.length === 1) {
    return '';
  }
  const rows = findings.map((finding) => renderRow(formatter, finding));
  return prependHeading(html`<h2>${formatter.t('followUp.pdf.overview')}</h2>`, rows);
}
