import { html } from '../html.js';

export function renderStatusBadge({ t }, { status }) {
  return html`<span class="status ${status}">${t(`terms.findingStatus.${status}`)}</span>`;
}

/** Returns '' unless the finding is overdue. */
export function renderOverdueBadge({ t }, { overdueDayCount }) {
  if (overdueDayCount === 0) {
    return '';
  }
  const label = t('followUp.pdf.daysOverdue', { count: overdueDayCount });
  return html`<span class="status overdue">${label}</span>`;
}
