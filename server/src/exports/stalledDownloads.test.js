import { once } from 'node:events';
import http from 'node:http';

import { MAX_CONCURRENT_EXPORTS } from '@rondalog/domain/exports/limits.js';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { EXPORT_QUERY, pushCompletion, requestExportSummary } from '../../../test/exports.js';
import { createPackSiteFixture, uploadFile } from '../../../test/server/auditPacks.js';
import { sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { buildPdf } from '../../../test/server/uploads.js';

let server;
let siteFixture;
let client;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  siteFixture = await createPackSiteFixture(server);
  client = siteFixture.client;
});

describe('clients that stop reading', () => {
  // More than the sockets' buffers hold.
  const REPORT_BYTES = 30_000_000;

  async function startStalledDownloads() {
    await uploadFile(client, await pushCompletion(siteFixture), 'report', buildPdf(REPORT_BYTES));
    const url = `${server.url}/exports/audit-pack?${new URLSearchParams(EXPORT_QUERY)}`;
    return sendConcurrently(MAX_CONCURRENT_EXPORTS, async () => {
      const request = http.get(url, { headers: { authorization: `Bearer ${client.accessToken}` } });
      onTestFinished(() => request.destroy());
      await once(request, 'response');
      return request;
    });
  }

  test('hold no database connection', async () => {
    await startStalledDownloads();

    const pool = server.manager.dataSource.driver.master;
    await vi.waitFor(() => expect(pool.idleCount).toBe(pool.totalCount), { timeout: 10_000 });
  });

  test("count towards their user's limit", async () => {
    await startStalledDownloads();

    const { body } = await requestExportSummary(client, 'workbook').expect(409);

    expect(body.errorCode).toBe('too_many_exports');
  });

  test('stop counting when they disconnect', async () => {
    const [request] = await startStalledDownloads();

    request.destroy();

    await vi.waitFor(
      async () => expect((await requestExportSummary(client, 'workbook')).status).toBe(200),
      { timeout: 10_000 },
    );
  });
});
