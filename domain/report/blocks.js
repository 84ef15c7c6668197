import { html } from './markup.js';

/**
 * Returns `blocks` with `heading` and the first block in one unbreakable box, so that a page never
 * ends with `heading`. WebKit ignores `break-after: avoid`.
 */
export function prependHeading(heading, [firstBlock, ...otherBlocks]) {
  return [html`<div class="unbreakable">${heading}${firstBlock}</div>`, ...otherBlocks];
}

/** Returns a list of the `[label, value]` pairs of `details`, without those whose value is ''. */
export function renderDetailList(details) {
  const entries = details
    .filter(([, value]) => value !== '')
    .map(
      ([label, value]) =>
        html`<div class="detail">
          <dt>${label}</dt>
          <dd><bdi>${value}</bdi></dd>
        </div>`,
    );
  return html`<dl>${entries}</dl>`;
}

/** Returns the user's `text` under `label`, or '' if `text` is empty. */
export function renderNote(label, text) {
  if (text === '') {
    return '';
  }
  return html`<div class="note">
    <p class="note-label">${label}</p>
    <p class="user-text">${text}</p>
  </div>`;
}
