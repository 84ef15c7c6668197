import { getLocalDate } from '../time.js';
import { html } from './html.js';

/** Returns '' unless the finding is a repeat. */
export function renderRepeatNote({ t }, { repeatOf }) {
  if (!repeatOf) {
    return '';
  }
  const text = t('earlier.repeatOf', { date: getLocalDate(repeatOf.closedAt) });
  return html`<p class="repeat">${text}</p>`;
}
