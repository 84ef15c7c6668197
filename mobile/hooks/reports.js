import { sortFindingsBySeverity } from '@rondalog/domain/findings.js';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSession } from '../context/SessionContext.js';
import { listInspectionFindings } from '../database/findings.js';
import { AppError } from '../errors.js';
import { generateFollowUp } from '../operations/generateFollowUp.js';
import {
  assertReportCurrent,
  downloadAndGenerateReport,
  findStoredReport,
} from '../operations/generateReport.js';
import { useExclusiveMutation, useOperation } from './mutations.js';
import { useDatabaseQuery } from './queries.js';
import { requestSync } from './sync.js';

/**
 * Runs `buildReport(session, { isRebuild, onProgress })` on mount and at each `rebuildReport()`.
 * `report` is `{ pdfUri, previewUri, isLogoMissing }` of the last good build, which a failed build
 * leaves as it is.
 */
function useReportBuild(buildReport, mutationOptions) {
  const session = useSession();
  const queryClient = useQueryClient();
  const [report, setReport] = useState(null);
  const [progress, setProgress] = useState(null);

  const mutation = useExclusiveMutation({
    ...mutationOptions,
    mutationFn({ isRebuild }) {
      setProgress(null);
      return buildReport(session, { isRebuild, onProgress: setProgress });
    },
    onError(error) {
      // The sync fails in the same way, which leads to sign-in.
      if ([error.code, error.cause?.code].includes('invalid_token')) {
        requestSync(queryClient);
      }
    },
    onSuccess({ reportPath, previewPath, isLogoMissing }) {
      const { getUri } = session.fileStorage;
      setReport({ pdfUri: getUri(reportPath), previewUri: getUri(previewPath), isLogoMissing });
    },
  });

  const loadReport = useEffectEvent(() => mutation.mutate({ isRebuild: false }));
  useEffect(() => loadReport(), []);

  return {
    report,
    progress,
    error: mutation.error,
    isBuilding: mutation.isIdle || mutation.isPending,
    rebuildReport: () => mutation.mutate({ isRebuild: true }),
  };
}

/** Loads the inspection's signed report, and builds it if the phone has none. */
export function useReport(inspectionId) {
  async function loadOrBuildReport(session, { isRebuild, onProgress }) {
    const storedReport = isRebuild ? null : await findStoredReport(session, { inspectionId });
    return storedReport ?? downloadAndGenerateReport(session, { inspectionId, onProgress });
  }

  // A reopened screen waits for a build that is still running, which deletes the stored report.
  const build = useReportBuild(loadOrBuildReport, { scope: { id: `report/${inspectionId}` } });
  return { ...build, report: build.report && { ...build.report, inspectionId } };
}

/** Builds the follow-up of `selection` (`{ findingIds, scope, language }`). Unmounting stops it. */
export function useFollowUpReport(selection) {
  const signalRef = useRef(null);
  useEffect(() => {
    const abortController = new AbortController();
    signalRef.current = abortController.signal;
    return () => abortController.abort();
  }, []);

  const build = useReportBuild((session, { onProgress }) =>
    generateFollowUp(session, { ...selection, onProgress, signal: signalRef.current }),
  );
  // A failed build may already have deleted the earlier follow-up.
  return { ...build, report: build.error ? null : build.report };
}

/** `data` is the ids of the inspection's findings, most severe first as in the signed report. */
export function useInspectionFindingIds(inspectionId) {
  return useDatabaseQuery(['inspectionFindingIds', inspectionId], async (database) => {
    const findings = await listInspectionFindings(database, inspectionId);
    return sortFindingsBySeverity(findings).map((finding) => finding.id);
  });
}

/** Runs `operation(session, report)`. Only a signed `report` has an `inspectionId`. */
function useReportOperation(operation) {
  return useOperation(async (session, report) => {
    if (report.inspectionId) {
      await assertReportCurrent(session, report);
    }
    return operation(session, report);
  });
}

export function useShareReport() {
  return useReportOperation(({ sharing }, { pdfUri, title }) =>
    sharing.shareFile(pdfUri, { mimeType: 'application/pdf', title }),
  );
}

export function useOpenReport() {
  return useReportOperation(async ({ sharing }, { pdfUri }) => {
    try {
      await sharing.openFile(pdfUri);
    } catch (error) {
      throw new AppError('pdf_viewer_missing', `Failed to open ${pdfUri}`, { cause: error });
    }
  });
}
