import { getFileId } from '@rondalog/domain/inspections.js';
import { expect } from 'vitest';

import { hasUnsentWork } from '../../../mobile/database/syncStates.js';
import { generateReport } from '../../../mobile/operations/generateReport.js';
import { addFinding, addPhotos, getAnswerOwner, signDraft } from '../../scenarios.js';
import { readStoredState } from '../../storedState.js';
import { startTeamDraft } from './phones.js';

function listSortedIds(rows) {
  return rows.map((row) => row.id).sort();
}

/** Completes an inspection with a finding, two photos, a signature and a report. */
export async function completeFullInspection(phone) {
  const draft = await startTeamDraft(phone);
  await addPhotos(phone, getAnswerOwner(draft));
  await addFinding(phone, draft, { photoCount: 1 });
  await signDraft(phone, draft);
  await generateReport(phone, draft);
}

/** Expects one copy of each record, file and AuditEvent of completeFullInspection, and no queue. */
export async function expectServerToHoldPhoneData(server, phone) {
  const { team, disk } = phone;
  const { inspections, signedContents, findings, photos, auditEvents } =
    await readStoredState(phone);
  const [inspection] = inspections;
  const files = [
    ...photos,
    { id: getFileId(inspection, 'signature'), localUri: inspection.signaturePath },
    { id: getFileId(inspection, 'report'), localUri: inspection.reportPath },
  ];
  const pushedEvents = (await server.listRows(team, 'audit_events')).filter(
    ({ userId, action }) => userId === phone.userId && action !== 'sign_in',
  );

  expect(await server.listRows(team, 'inspections')).toMatchObject([
    { signedContent: signedContents[0].signedContent },
  ]);
  expect(await server.listRows(team, 'findings')).toMatchObject([{ id: findings[0].id }]);
  expect(await server.listRows(team, 'photos')).toHaveLength(2);
  expect(await server.listRows(team, 'inspection_files')).toHaveLength(2);
  for (const { id, localUri } of files) {
    const isSameFile = (bytes) => bytes.equals(disk.readDocument(localUri));
    expect(server.readMediaFiles(team, id).map(isSameFile)).toEqual([true]);
  }
  expect(listSortedIds(pushedEvents)).toEqual(listSortedIds(auditEvents));
  expect(await hasUnsentWork(phone.database)).toBe(false);
}
