import { html } from './html.js';

/**
 * Returns `blocks` with `heading` and the first block in one unbreakable box, so that a page never
 * ends with `heading`. WebKit ignores `break-after: avoid`.
 */
export function prependHeading(heading, [firstBlock, ...otherBlocks]) {
  return [html`<div class="unbreakable">${heading}${firstBlock}</div>`, ...otherBlocks];
}

/** Returns a list of the `[label, value]` pairs of `details`, without those with no value. */
export function renderDetailList(details) {
  const entries = details
    .filter(([, value]) => Boolean(value))
    .map(
      ([label, value]) =>
        html`<div class="detail">
          <dt>${label}</dt>
          <dd><bdi>${value}</bdi></dd>
        </div>`,
    );
  return html`<dl>${entries}</dl>`;
}

/** Returns the user's `text` under `label`, or '' if `text` is empty or null. */
export function renderNote(label, text) {
  if (!text) {
    return '';
  }
  return html`<div class="note">
    <p class="note-label">${label}</p>
    <p class="user-text">${text}</p>
  </div>`;
}

/** Returns one tile of a `counts` list. `className` tints it unless `count` is 0. */
export function renderCount(label, count, className) {
  return html`<li class="${count > 0 ? className : ''}"><b>${count}</b> ${label}</li>`;
}

/** Returns a finding's blocks: its `body` with the first row of photos, then each further row. */
export function renderFindingBlocks(severity, body, [firstRow = '', ...otherRows]) {
  return [
    html`<div class="finding ${severity}">${body} ${firstRow}</div>`,
    ...otherRows.map((row) => html`<div class="finding continuation ${severity}">${row}</div>`),
  ];
}
