import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '../context/SessionContext.js';
import { AppError } from '../errors.js';
import { findStoredReport, generateReport } from '../operations/generateReport.js';
import { useExclusiveMutation, useOperation } from './mutations.js';

/**
 * Loads the inspection's report, and builds it if the phone has none. `report` is
 * `{ pdfUri, previewUri }` of the last good build, which a failed build leaves as it is.
 */
export function useReport(inspectionId) {
  const session = useSession();
  const [report, setReport] = useState(null);
  const [progress, setProgress] = useState(null);

  const mutation = useExclusiveMutation({
    // A reopened screen waits for a build that is still running, which deletes the stored report.
    scope: { id: `report/${inspectionId}` },
    async mutationFn({ isRebuild }) {
      setProgress(null);
      const storedReport = isRebuild ? null : await findStoredReport(session, { inspectionId });
      return storedReport ?? generateReport(session, { inspectionId, onProgress: setProgress });
    },
    onSuccess({ reportPath, previewPath }) {
      const { getUri } = session.fileStorage;
      setReport({ pdfUri: getUri(reportPath), previewUri: getUri(previewPath) });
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

export function useShareReport() {
  return useOperation(({ sharing }, { pdfUri, title }) =>
    sharing.shareFile(pdfUri, { mimeType: 'application/pdf', title }),
  );
}

export function useOpenReport() {
  return useOperation(async ({ sharing }, { pdfUri }) => {
    try {
      await sharing.openFile(pdfUri);
    } catch (error) {
      throw new AppError('pdf_viewer_missing', `Failed to open ${pdfUri}`, { cause: error });
    }
  });
}
