import { groupRecordsBy } from '../collections.js';
import { getItemNumber } from '../templates.js';
import { getLocalDate } from '../time.js';
import { prependHeading, renderFindingBlocks, renderNote } from './blocks.js';
import { html } from './html.js';
import { listNumberedFindings } from './numbering.js';
import { renderPhotoRows } from './photoRows.js';
import { renderRepeatNote } from './repeatNote.js';

function renderHeading({ t }, title, findings) {
  const severityCounts = Array.from(groupRecordsBy(findings, 'severity'), ([severity, group]) =>
    t('pdf.severityCount', {
      severity: t(`terms.severity.${severity}`),
      findingCount: group.length,
    }),
  );
  return html`<div class="columns heading">
    <h2>${title}</h2>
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
    ${renderRepeatNote(formatter, finding)}
    <p class="secondary">${renderItemReference(formatter, item)}</p>
    ${renderNote(t('terms.immediateAction'), immediateAction)}`;
  return renderFindingBlocks(severity, body, renderPhotoRows(formatter, finding.photos, label));
}

function renderStillOpenFinding(formatter, { description, severity, status, createdAt }, item) {
  const { t } = formatter;
  const body = html`<div class="columns heading">
      <h3><span class="badge">${t(`terms.severity.${severity}`)}</span></h3>
      <p><b>${t('earlier.stillOpenSince', { date: getLocalDate(createdAt) })}</b></p>
    </div>
    <p class="description user-text">${description}</p>
    <p class="secondary">${renderItemReference(formatter, item)}</p>
    ${status === 'done' ? html`<p class="secondary">${t('earlier.markedDone')}</p>` : ''}`;
  return renderFindingBlocks(severity, body, []);
}

function renderNewFindings(formatter, content, itemsById) {
  const { t } = formatter;
  const hasStillOpen = content.stillOpenFindings.length > 0;
  const title = t(hasStillOpen ? 'earlier.newFindings' : 'terms.findings');
  const heading = renderHeading(formatter, title, content.findings);
  if (content.findings.length === 0) {
    const emptyText = t(hasStillOpen ? 'earlier.noNewFindings' : 'pdf.noFindings');
    return prependHeading(heading, [html`<p>${emptyText}</p>`]);
  }
  const blocks = listNumberedFindings(content).flatMap((finding) =>
    renderFinding(formatter, finding, itemsById.get(finding.itemId)),
  );
  return prependHeading(heading, blocks);
}

function renderStillOpenFindings(formatter, { stillOpenFindings }, itemsById) {
  if (stillOpenFindings.length === 0) {
    return [];
  }
  const title = formatter.t('earlier.stillOpenHeading');
  const blocks = stillOpenFindings.flatMap((finding) =>
    renderStillOpenFinding(formatter, finding, itemsById.get(finding.itemId)),
  );
  return prependHeading(renderHeading(formatter, title, stillOpenFindings), blocks);
}

export function renderFindingsSection(formatter, content) {
  const itemsById = new Map(content.items.map((item) => [item.id, item]));
  return [
    ...renderNewFindings(formatter, content, itemsById),
    ...renderStillOpenFindings(formatter, content, itemsById),
  ];
}
