import {
  buildFindingAuditRows,
  buildInspectionAuditRows,
} from '@rondalog/domain/exports/auditRows.js';
import { describeSheet } from '@rondalog/domain/exports/sheets.js';

import { readEventsByOwnerId } from './readEvents.js';
import { readFindingBatches } from './readFindings.js';
import { readContentBatches } from './readInspections.js';
import { generateXlsx } from './xlsx.js';

const INSPECTION_ENTITY_TYPES = ['inspections', 'answers', 'photos', 'voids'];
const FINDING_ENTITY_TYPES = ['findings', 'actionPlans', 'photos'];

async function* readOwnerRows(context, ownerBatches, { entityTypes, buildRows }) {
  for await (const owners of ownerBatches) {
    const eventsByOwnerId = await readEventsByOwnerId(context, owners, entityTypes);
    for (const owner of owners) {
      yield buildRows(context, owner, eventsByOwnerId.get(owner.id) ?? []);
    }
  }
}

async function* readAuditRows(context) {
  yield* readOwnerRows(context, readContentBatches(context, context.inspectionKeys), {
    entityTypes: INSPECTION_ENTITY_TYPES,
    buildRows: buildInspectionAuditRows,
  });
  yield* readOwnerRows(context, readFindingBatches(context), {
    entityTypes: FINDING_ENTITY_TYPES,
    buildRows: buildFindingAuditRows,
  });
}

/** Yields the bytes of an XLSX file with the whole history of the export's inspections and findings. */
export function generateAuditTrail(context) {
  const sheet = { ...describeSheet(context.t, 'auditTrail'), rowBatches: readAuditRows(context) };
  return generateXlsx([sheet], context.team.timeZone);
}
