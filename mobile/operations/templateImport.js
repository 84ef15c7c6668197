// An import's `source` is `{ file }`, a result of pickDocument, or `{ pastedText }`.
import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROWS } from '@rondalog/domain/import/limits.js';
import { readPastedRows } from '@rondalog/domain/import/pastedRows.js';
import { EMPTY_TEMPLATE_FIELDS } from '@rondalog/domain/templateDrafts.js';
import { normalizeLine } from '@rondalog/domain/text.js';

import { postChecklistFile } from '../api/templates.js';
import { deleteSetting, getSetting, setSetting } from '../database/settings.js';
import { AppError } from '../errors.js';
import { runEdit } from './edits.js';
import { insertNewTemplateDraft } from './templateDrafts.js';

const PASTED_TEXT_KEY = 'pastedChecklist';

export async function loadPastedText(database) {
  return (await getSetting(database, PASTED_TEXT_KEY)) ?? '';
}

/** Writes nothing if the optional AbortSignal `signal` is aborted while the write is queued. */
export function savePastedText({ database }, { fields: { pastedText }, signal }) {
  return database.transact(async (transaction) => {
    if (!signal?.aborted) {
      await setSetting(transaction, PASTED_TEXT_KEY, pastedText);
    }
  });
}

function readPastedSheet(pastedText) {
  const rows = readPastedRows(pastedText);
  if (rows.length > MAX_IMPORT_ROWS) {
    throw new AppError(
      'import_too_many_lines',
      `pastedText has ${rows.length} rows; the limit is ${MAX_IMPORT_ROWS}`,
    );
  }
  return { sheetNames: [], sheetName: null, rows };
}

function assertFileSize({ name, byteCount }) {
  if (byteCount === 0) {
    throw new AppError('import_empty', `File ${name} has 0 bytes`);
  }
  if (byteCount > MAX_IMPORT_FILE_BYTES) {
    throw new AppError(
      'payload_too_large',
      `File ${name} has ${byteCount} bytes; the limit is ${MAX_IMPORT_FILE_BYTES}`,
    );
  }
}

/** Returns `{ sheetNames, sheetName, rows }`. Only a file needs the server. */
export async function loadSheet(context, { source: { file, pastedText }, sheetName = null }) {
  if (!file) {
    return readPastedSheet(pastedText);
  }
  assertFileSize(file);
  return postChecklistFile(context, { file, sheetName });
}

function toTemplateName(fileName) {
  return normalizeLine(fileName.replace(/\.[a-z]{3,4}$/i, '').replaceAll('_', ' '));
}

/** Creates a template draft from `checklist`, a result of parseChecklist, and returns its id. */
export function createImportedDraft(context, { source: { file }, checklist }) {
  return runEdit(context, async (edit) => {
    if (!file) {
      await deleteSetting(edit, PASTED_TEXT_KEY);
    }
    return insertNewTemplateDraft(edit, {
      name: checklist.name ?? (file ? toTemplateName(file.name) : ''),
      type: checklist.type ?? EMPTY_TEMPLATE_FIELDS.type,
      items: checklist.items,
    });
  });
}
