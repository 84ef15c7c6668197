import { expect, test, vi } from 'vitest';

import { buildUser } from '../../test/builders.js';
import { buildPackBytes, replyWithSummary } from '../../test/fakes/exportReplies.js';
import {
  createScriptedAdapter,
  failWithNetworkError,
  replyWith,
  replyWithError,
  waitForAbort,
} from '../../test/fakes/httpAdapter.js';
import { createTestServices } from '../../test/fakes/services.js';
import { addSiteWithZone, createTestContext, restartSession } from '../../test/scenarios.js';
import { isStorageFullError } from '../errors.js';
import { createExport } from './periodExport.js';

const QUERY = { fromDate: '2027-01-01', toDate: '2027-01-31', language: 'en' };
const SUCCESS = [replyWithSummary(), replyWith(200, buildPackBytes())];

async function createPhone(handlers) {
  const { httpAdapter, requests } = createScriptedAdapter(handlers);
  const services = createTestServices({ httpAdapter });
  return { ...(await restartSession(await createTestContext({ services }))), requests };
}

function exportPack(
  phone,
  { signal = new AbortController().signal, syncPhone = async () => {}, ...selection } = {},
) {
  const options = { syncPhone, signal, onProgress: () => {} };
  return createExport(phone, { exportType: 'auditPack', query: QUERY, ...selection }, options);
}

function listPackPaths({ disk }) {
  return disk.listDocuments().filter((filePath) => filePath.endsWith('.zip'));
}

test('takes the number of missing files from the downloaded pack', async () => {
  const phone = await createPhone([replyWithSummary(), replyWith(200, buildPackBytes(12))]);

  expect(await exportPack(phone)).toMatchObject({ missingFileCount: 12, inspectionCount: 2 });
});

test.each([
  [undefined, 'Audit-pack-2027-01-01_2027-01-31.zip'],
  ['Almacén Nº 2 / Łódź', 'Audit-pack-Almacen-No-2-Lodz-2027-01-01_2027-01-31.zip'],
  ['x'.repeat(80), `Audit-pack-${'x'.repeat(42)}-2027-01-01_2027-01-31.zip`],
])('the site %s gives the file %s', async (siteName, fileName) => {
  expect(await exportPack(await createPhone(SUCCESS), { siteName })).toMatchObject({ fileName });
});

test.each([
  ['a broken connection', failWithNetworkError, 'download_interrupted'],
  [
    'a reply that ends early',
    replyWith(200, buildPackBytes(12).subarray(0, -1)),
    'download_interrupted',
  ],
  ['a Wi-Fi login page', replyWith(200, Buffer.from('<html></html>')), 'download_interrupted'],
  ['a server error', replyWithError(503, 'database_unavailable'), 'server_unavailable'],
])('%s fails and leaves no file', async (_description, handleDownload, code) => {
  const phone = await createPhone([replyWithSummary(), handleDownload]);

  await expect(exportPack(phone)).rejects.toMatchObject({ code });

  expect(listPackPaths(phone)).toEqual([]);
});

test('a disk that fills up during the download is reported as full', async () => {
  async function fillDiskAndReply() {
    phone.disk.isFull = true;
    return { status: 200, data: buildPackBytes() };
  }
  const phone = await createPhone([replyWithSummary(), fillDiskAndReply]);

  await expect(exportPack(phone)).rejects.toSatisfy(isStorageFullError);
});

test('an export that would leave under 100 MB free is not downloaded', async () => {
  const phone = await createPhone([replyWithSummary({ estimatedByteCount: 500e6 })]);
  phone.fileStorage.getFreeByteCount = async () => 550e6;

  await expect(exportPack(phone)).rejects.toMatchObject({ details: { missingByteCount: 50e6 } });
});

test('a token that expires before the download is refreshed', async () => {
  const session = { accessToken: 'renewed', refreshToken: 'next', user: buildUser() };
  const [handleSummary, handleDownload] = SUCCESS;
  const phone = await createPhone([
    handleSummary,
    replyWithError(401, 'invalid_token'),
    replyWith(200, session),
    handleDownload,
  ]);

  await exportPack(phone);

  expect(phone.requests.at(-1).headers.Authorization).toBe('Bearer renewed');
});

test('work that is unsent after the sync stops the export', async () => {
  const phone = await createPhone([]);

  const pendingExport = exportPack(phone, { syncPhone: () => addSiteWithZone(phone) });

  await expect(pendingExport).rejects.toMatchObject({ code: 'export_unsent_work' });
});

test('cancelling does not wait for the sync', async () => {
  const abortController = new AbortController();
  const syncPhone = () => new Promise(() => {});
  const pendingExport = exportPack(await createPhone([]), {
    signal: abortController.signal,
    syncPhone,
  });

  abortController.abort();

  expect(await pendingExport).toBeNull();
});

test('cancelling aborts the download', async () => {
  const abortController = new AbortController();
  const phone = await createPhone([replyWithSummary(), waitForAbort]);
  const pendingExport = exportPack(phone, { signal: abortController.signal });
  await vi.waitUntil(() => phone.requests.length === 2);

  abortController.abort();

  expect(await pendingExport).toBeNull();
});

test('an export that is cancelled between two stages keeps the previous one', async () => {
  const phone = await createPhone([...SUCCESS, ...SUCCESS]);
  const { filePath } = await exportPack(phone);

  await exportPack(phone, { signal: AbortSignal.abort() });

  expect(listPackPaths(phone)).toEqual([filePath]);
});

test('an export replaces the previous one', async () => {
  const phone = await createPhone([...SUCCESS, ...SUCCESS]);
  await exportPack(phone);

  const { filePath } = await exportPack(phone);

  expect(listPackPaths(phone)).toEqual([filePath]);
});

test('the next start deletes the export', async () => {
  const phone = await createPhone(SUCCESS);
  await exportPack(phone);

  await restartSession(phone);

  expect(listPackPaths(phone)).toEqual([]);
});
