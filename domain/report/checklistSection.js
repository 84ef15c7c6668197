import { computeScore, countAnswers } from '../answers.js';
import { groupRecordsBy } from '../collections.js';
import { getItemNumber, groupItemsBySection } from '../templates.js';
import { getLocalDate } from '../time.js';
import { prependHeading, renderNote } from './blocks.js';
import { html } from './html.js';
import { listNumberedFindings } from './numbering.js';
import { renderPhotoRows } from './photoRows.js';

function renderSectionHeading({ t }, { name, items }, isVoided) {
  const counts = countAnswers(items);
  const score = isVoided ? null : computeScore(counts);
  const scoreText = score === null ? t('pdf.noScore') : t('pdf.score', { score });
  return html`<div class="columns heading section-heading">
    <h3><bdi>${name}</bdi></h3>
    <p class="secondary"><b>${scoreText}</b> · ${t('pdf.answeredCount', counts)}</p>
  </div>`;
}

function renderFindingReference({ t }, { findingNumber, severity }) {
  const label = t('pdf.findingReference', {
    findingNumber,
    severity: t(`terms.severity.${severity}`),
  });
  return html`<span class="badge finding-reference ${severity}">${label}</span> `;
}

function renderStillOpenReference({ t }, { severity, createdAt }) {
  const since = t('earlier.stillOpenSince', { date: getLocalDate(createdAt) });
  const label = `${since} · ${t(`terms.severity.${severity}`)}`;
  return html`<span class="badge finding-reference ${severity}">${label}</span> `;
}

function renderItemPhotos(formatter, item) {
  if (item.photos.length === 0) {
    return [];
  }
  const label = formatter.t('pdf.itemNumber', { itemNumber: getItemNumber(item) });
  return renderPhotoRows(formatter, item.photos, label);
}

/** Returns the item's blocks: its row with the first row of photos, then each further row. */
function renderItem(formatter, item, findingReferences) {
  const { getTerm, formatTime } = formatter;
  const { value, answeredAt, comment } = item.answer;
  const answerKey = value ?? 'unanswered';
  const [firstRow = '', ...otherRows] = renderItemPhotos(formatter, item);
  const firstBlock = html`<div class="item">
    <div class="columns">
      <p class="item-number">${getItemNumber(item)}</p>
      <p class="main-column user-text">${item.text}</p>
      <p class="answer ${answerKey}">${getTerm(`terms.answer.${answerKey}`)}</p>
      <p class="answer-time">${answeredAt ? formatTime(answeredAt) : ''}</p>
    </div>
    ${renderNote(getTerm('pdf.comment'), comment)}
    <p>${findingReferences}</p>
    ${firstRow}
  </div>`;
  return [firstBlock, ...otherRows.map((row) => html`<div class="item continuation">${row}</div>`)];
}

export function renderChecklistSection(formatter, content, { isVoided }) {
  const findingsByItemId = groupRecordsBy(listNumberedFindings(content), 'itemId');
  const stillOpenByItemId = groupRecordsBy(content.stillOpenFindings, 'itemId');
  const renderReferences = ({ id }) => [
    ...(findingsByItemId.get(id) ?? []).map((finding) =>
      renderFindingReference(formatter, finding),
    ),
    ...(stillOpenByItemId.get(id) ?? []).map((finding) =>
      renderStillOpenReference(formatter, finding),
    ),
  ];
  const blocks = groupItemsBySection(content.items).flatMap((section) => {
    const itemBlocks = section.items.flatMap((item) =>
      renderItem(formatter, item, renderReferences(item)),
    );
    return prependHeading(renderSectionHeading(formatter, section, isVoided), itemBlocks);
  });
  return prependHeading(html`<h2>${formatter.t('pdf.checklist')}</h2>`, blocks);
}
