import {
  buildAboutRow,
  buildAnswerRows,
  buildFindingRow,
  buildInspectionRow,
} from '@rondalog/domain/exports/rows.js';
import { describeSheet } from '@rondalog/domain/exports/sheets.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';

import { addFindingLinks, readFindingBatches } from './readFindings.js';
import { readContentBatches, readSummaryBatches } from './readInspections.js';
import { readRoundRows } from './readRounds.js';
import { generateXlsx } from './xlsx.js';

async function* readFindingRows(context) {
  for await (const findings of readFindingBatches(context)) {
    const linkedFindings = await addFindingLinks(context, findings);
    yield linkedFindings.map((finding) => buildFindingRow(context, finding));
  }
}

async function* readAnswerRows(context) {
  for await (const inspections of readContentBatches(context, context.inspectionKeys)) {
    for (const inspection of inspections) {
      yield buildAnswerRows(context, inspection);
    }
  }
}

async function* readInspectionRows(context) {
  for await (const inspections of readSummaryBatches(context)) {
    yield inspections.map((inspection) => buildInspectionRow(context, inspection));
  }
}

/** Yields the bytes of the export's XLSX file. */
export function generateWorkbook(context) {
  const buildSheet = (sheetKey, rowBatches) => ({
    ...describeSheet(context.t, sheetKey),
    rowBatches,
  });
  const sheets = [
    buildSheet('findings', readFindingRows(context)),
    buildSheet('answers', readAnswerRows(context)),
    buildSheet('inspections', readInspectionRows(context)),
    isSupervisor(context.user) && buildSheet('rounds', readRoundRows(context)),
    buildSheet('about', [[buildAboutRow(context)]]),
  ];
  return generateXlsx(sheets.filter(Boolean), context.team.timeZone);
}
