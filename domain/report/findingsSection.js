import { groupRecordsBy } from '../collections.js';
import { getItemNumber } from '../templates.js';
import { prependHeading, renderFindingBlocks, renderNote } from './blocks.js';
import { html } from './markup.js';
import { listNumberedFindings } from './numbering.js';
import { renderPhotoRows } from './photoRows.js';

function renderHeading({ t }, findings) {
  const severityCounts = Array.from(groupRecordsBy(findings, 'severity'), ([severity, group]) =>
    t('pdf.severityCount', {
      severity: t(`terms.severity.${severity}`),
      findingCount: group.length,
    }),
  );
  return html`<div class="columns heading">
    <h2>${t('terms.findings')}</h2>
    <p class="secondary">${severityCounts.join(' · ')}</p>
  </div>`;
}

function renderItemReference({ t }, item) {
  if (!item) {
    return t('pdf.noItem');
  }
  const itemLabel = t('pdf.itemNumber', { itemNumber: getItemNumber(item) });
  return html`<b>${itemLabel}</b> · <bdi>${item.text}</bdi>`;
}

function renderFinding(formatter, finding, item) {
  const { t, formatTime } = formatter;
  const { findingNumber, severity, immediateAction } = finding;
  const label = t('pdf.findingNumber', { findingNumber });
  const body = html`<div class="columns heading">
      <h3><span class="badge">${label} · ${t(`terms.severity.${severity}`)}</span></h3>
      <p class="secondary">${t('pdf.findingTime', { time: formatTime(finding.createdAt) })}</p>
    </div>
    <p class="description user-text">${finding.description}</p>
    <p class="secondary">${renderItemReference(formatter, item)}</p>
    ${renderNote(t('terms.immediateAction'), immediateAction)}`;
  return renderFindingBlocks(severity, body, renderPhotoRows(formatter, finding.photos, label));
}

export function renderFindingsSection(formatter, content) {
  const heading = renderHeading(formatter, content.findings);
  if (content.findings.length === 0) {
    return prependHeading(heading, [html`<p>${formatter.t('pdf.noFindings')}</p>`]);
  }
  const itemsById = new Map(content.items.map((item) => [item.id, item]));
  const blocks = listNumberedFindings(content).flatMap((finding) =>
    renderFinding(formatter, finding, itemsById.get(finding.itemId)),
  );
  return prependHeading(heading, blocks);
}
