import path from 'node:path';

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  addPhotos,
  answerItems,
  createTestContext,
  getAnswerOwner,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { isStorageFullError } from '../errors.js';
import { findStoredReport, generateReport } from './generateReport.js';
import { PRINT_TIMEOUT_MS } from './printReport.js';

let context;
let inspection;

beforeEach(async () => {
  context = await createTestContext();
  inspection = await startDraft(context);
  await answerItems(context, inspection);
  await addPhotos(context, getAnswerOwner(inspection), { count: 2 });
  await signDraft(context, inspection);
});

afterEach(() => {
  vi.useRealTimers();
});

function listReportFiles() {
  return context.disk.listDocuments().filter((filePath) => filePath.includes('reports'));
}

async function expectOnlyReport(report) {
  expect(await findStoredReport(context, inspection)).toEqual(report);
  expect(listReportFiles().sort()).toEqual([report.reportPath, report.previewPath]);
}

describe('generateReport', () => {
  test('names the PDF after the site, the zone and the date', async () => {
    const { reportPath } = await generateReport(context, inspection);

    expect(path.basename(reportPath)).toBe('Plant-North-Boiler-Room-2027-01-07.pdf');
  });

  test('stores the printed HTML as the preview', async () => {
    const { previewPath } = await generateReport(context, inspection);

    const [{ html }] = context.printer.printJobs;
    expect(context.disk.readDocument(previewPath).toString()).toBe(html);
  });

  test('reports progress at the start and after each photo', async () => {
    const onProgress = vi.fn();

    await generateReport(context, { ...inspection, onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { processedPhotoCount: 0, photoCount: 2 },
      { processedPhotoCount: 1, photoCount: 2 },
      { processedPhotoCount: 2, photoCount: 2 },
    ]);
  });

  test.each([true, false])(
    'has a page rule only if usesCssMargins (%s)',
    async (usesCssMargins) => {
      context.printer.usesCssMargins = usesCssMargins;

      await generateReport(context, inspection);

      expect(context.printer.printJobs[0].html.includes('@page')).toBe(usesCssMargins);
    },
  );

  test('replaces the previous build with one at a new path', async () => {
    const firstReport = await generateReport(context, inspection);

    const secondReport = await generateReport(context, inspection);

    expect(secondReport.previewPath).not.toBe(firstReport.previewPath);
    await expectOnlyReport(secondReport);
  });

  test('succeeds with a warning if the previous build cannot be deleted', async () => {
    await generateReport(context, inspection);
    vi.spyOn(context.fileStorage, 'deleteDirectory').mockRejectedValue(new Error('EBUSY'));

    const report = await generateReport(context, inspection);

    expect(await findStoredReport(context, inspection)).toEqual(report);
    expect(context.logger.warnings).toHaveLength(1);
  });

  test('runs three simultaneous calls one after another', async () => {
    const printJobCounts = [];
    const onProgress = () => printJobCounts.push(context.printer.printJobs.length);
    const startBuild = () => generateReport(context, { ...inspection, onProgress });

    const reports = await Promise.all([startBuild(), startBuild(), startBuild()]);

    expect(printJobCounts).toEqual([0, 0, 0, 1, 1, 1, 2, 2, 2]);
    await expectOnlyReport(reports[2]);
  });

  test('prints the same report after the document directory has moved', async () => {
    await generateReport(context, inspection);
    context.disk.simulateSystemUpdate();

    await generateReport(context, inspection);

    expect(context.printer.printJobs[1]).toEqual(context.printer.printJobs[0]);
  });

  test('rejects a draft', async () => {
    const draft = await startDraft(context, { location: inspection });

    await expect(generateReport(context, draft)).rejects.toThrow('has no signed content');
  });
});

describe('a printer that never responds', () => {
  async function runUntilTimeout() {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    vi.spyOn(context.printer, 'printToFile').mockImplementationOnce(() => {
      queueMicrotask(() => vi.advanceTimersByTime(PRINT_TIMEOUT_MS));
      return new Promise(() => {});
    });
    await expect(generateReport(context, inspection)).rejects.toThrow('timed out');
  }

  test('leaves the earlier report', async () => {
    const earlierReport = await generateReport(context, inspection);

    await runUntilTimeout();

    await expectOnlyReport(earlierReport);
  });

  test('does not block a retry', async () => {
    await runUntilTimeout();

    await expectOnlyReport(await generateReport(context, inspection));
  });
});

describe.each([
  ['printer', 'printToFile'],
  ['fileStorage', 'importFile'],
  ['fileStorage', 'writeText'],
  ['database', 'transact'],
])('a disk that is full at %s.%s', (serviceName, methodName) => {
  let earlierReport;
  let buildError;

  beforeEach(async () => {
    earlierReport = await generateReport(context, inspection);
    const originalMethod = context[serviceName][methodName];
    vi.spyOn(context[serviceName], methodName).mockImplementationOnce((...parameters) => {
      context.disk.isFull = true;
      return originalMethod(...parameters);
    });
    buildError = await generateReport(context, inspection).catch((error) => error);
  });

  test('rejects with a full-storage error', () => {
    expect(isStorageFullError(buildError)).toBe(true);
  });

  test('leaves the earlier report and no other file', async () => {
    await expectOnlyReport(earlierReport);
    expect(context.disk.listTemporaryFiles()).toEqual([]);
  });

  test('allows a retry once there is space', async () => {
    context.disk.isFull = false;

    await expectOnlyReport(await generateReport(context, inspection));
  });
});

describe('findStoredReport', () => {
  test('returns null before the first build', async () => {
    expect(await findStoredReport(context, inspection)).toBeNull();
  });

  test.each(['reportPath', 'previewPath'])('returns null if %s has no file', async (pathName) => {
    const report = await generateReport(context, inspection);
    await context.fileStorage.deleteFile(report[pathName]);

    expect(await findStoredReport(context, inspection)).toBeNull();
  });

  test('finds the report after the document directory has moved', async () => {
    const report = await generateReport(context, inspection);
    context.disk.simulateSystemUpdate();

    expect(await findStoredReport(context, inspection)).toEqual(report);
  });
});
