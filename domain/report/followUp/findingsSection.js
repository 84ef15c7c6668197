import { prependHeading, renderDetailList, renderFindingBlocks, renderNote } from '../blocks.js';
import { html } from '../html.js';
import { labelPhotos, renderLabeledPhotoRows } from '../photoRows.js';
import { renderRepeatNote } from '../repeatNote.js';
import { renderOverdueBadge, renderStatusBadge } from './badges.js';

// Rows are lower than the signed report's, so that two typical findings fit on a page.
const MIN_ROW_ASPECT_RATIO = 4;

function renderOrigin({ t, formatTime }, finding) {
  return renderDetailList([
    [t('terms.site'), finding.siteName],
    [t('terms.zone'), finding.zoneName],
    [t('followUp.pdf.reporter'), finding.reporterName],
    [t('followUp.pdf.createdAt'), formatTime(finding.createdAt)],
    [t('followUp.pdf.reportNumber'), finding.reportNumber],
    [t('followUp.pdf.lastSeenOpen'), finding.lastSeenOpenAt && formatTime(finding.lastSeenOpenAt)],
  ]);
}

function renderPlan({ t }, { rootCause, correctiveAction, responsible, dueDate, reopenCount }) {
  if (!rootCause && !correctiveAction && !responsible && !dueDate) {
    return html`<p class="stage caution">${t('followUp.pdf.noPlan')}</p>`;
  }
  const emptyText = t('followUp.pdf.emptyField');
  const reopenText = reopenCount > 0 ? t('followUp.pdf.reopenCount', { count: reopenCount }) : '';
  const details = [
    [t('terms.responsible'), responsible || emptyText],
    [t('terms.dueDate'), dueDate || emptyText],
    [t('followUp.pdf.reopened'), reopenText],
  ];
  return html`<div class="stage">
    ${renderDetailList(details)} ${renderNote(t('terms.rootCause'), rootCause || emptyText)}
    ${renderNote(t('terms.correctiveAction'), correctiveAction || emptyText)}
  </div>`;
}

/** Closure notes can be written before the close, so only a closed finding names its closer. */
function renderClosure({ t, formatTime }, { status, closureNotes, closerName, closedAt }) {
  const notes = renderNote(t('terms.closureNotes'), closureNotes);
  if (status !== 'closed') {
    return notes;
  }
  const details = [
    [t('followUp.pdf.closer'), closerName],
    [t('followUp.pdf.closedAt'), closedAt && formatTime(closedAt)],
  ];
  return html`<div class="stage">${renderDetailList(details)} ${notes}</div>`;
}

/** Before and after photos share their rows, so that a pair is side by side. */
function renderPhotos(formatter, { findingNumber, beforePhotos, afterPhotos }) {
  const { t } = formatter;
  const photos = [
    ...labelPhotos(formatter, beforePhotos, t('followUp.pdf.before', { findingNumber })),
    ...labelPhotos(formatter, afterPhotos, t('followUp.pdf.after', { findingNumber })),
  ];
  return renderLabeledPhotoRows(formatter, photos, MIN_ROW_ASPECT_RATIO);
}

function renderFinding(formatter, finding) {
  const { t } = formatter;
  const { findingNumber, severity } = finding;
  const label = t('followUp.pdf.findingNumber', { findingNumber });
  const unsentNote = html`<p class="caution">${t('followUp.pdf.unsent')}</p>`;
  const body = html`<div class="columns heading">
      <h3><span class="badge">${label} · ${t(`terms.severity.${severity}`)}</span></h3>
      <p>${renderOverdueBadge(formatter, finding)} ${renderStatusBadge(formatter, finding)}</p>
    </div>
    <p class="description user-text">${finding.description}</p>
    ${renderRepeatNote(formatter, finding)} ${renderOrigin(formatter, finding)}
    ${renderNote(t('terms.immediateAction'), finding.immediateAction)}
    ${renderPlan(formatter, finding)} ${renderClosure(formatter, finding)}
    ${finding.isUnsent ? unsentNote : ''}`;
  return renderFindingBlocks(severity, body, renderPhotos(formatter, finding));
}

export function renderFindingsSection(formatter, { findings }) {
  const blocks = findings.flatMap((finding) => renderFinding(formatter, finding));
  return prependHeading(
    html`<h2 class="heading">${formatter.t('followUp.pdf.findings')}</h2>`,
    blocks,
  );
}
