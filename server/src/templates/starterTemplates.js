import { randomUUID } from 'node:crypto';

import en from './starter/en/index.js';
import es from './starter/es/index.js';

// A definition is `{ name, type, sections: [{ name, items }] }`. An item is required, needs no
// photo and has no guidance unless it says otherwise.
const DEFINITIONS_BY_LANGUAGE = { en, es };

function buildItems(sections) {
  return sections
    .flatMap((section) => section.items.map((item) => ({ ...item, section: section.name })))
    .map(({ section, text, guidance = null, required = true, photoRequired = false }, index) => ({
      id: randomUUID(),
      section,
      order: index,
      text,
      guidance,
      required,
      photoRequired,
    }));
}

/** Returns version 1 of each starter template in `language`, with new ids. */
export function buildStarterTemplates(language, updatedAt) {
  return DEFINITIONS_BY_LANGUAGE[language].map(({ name, type, sections }) => ({
    id: randomUUID(),
    name,
    type,
    version: 1,
    active: true,
    items: buildItems(sections),
    updatedAt,
  }));
}
