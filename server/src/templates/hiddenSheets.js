import { Parser } from 'saxen';

const HIDDEN_STATES = ['hidden', 'veryHidden'];

/** Returns the set of names of the sheets that `workbookXml` hides. */
export function findHiddenSheetNames(workbookXml) {
  const names = new Set();
  const parser = new Parser();
  parser.on('openTag', (qualifiedName, getAttributes, decodeEntities) => {
    const { name, state } = getAttributes();
    if (qualifiedName.replace('x:', '') === 'sheet' && HIDDEN_STATES.includes(state)) {
      names.add(decodeEntities(name));
    }
  });
  parser.parse(workbookXml);
  return names;
}
