import { listSignedPhotos } from '@rondalog/domain/signedContent.js';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '../context/SessionContext.js';
import { AppError } from '../errors.js';
import { findStoredReport, generateReport } from '../operations/generateReport.js';
import { getPhotoPath } from '../operations/mediaFiles.js';
import { loadPhotoFile, loadSignedContent } from '../sync/downloads.js';
import { useExclusiveMutation, useOperation } from './mutations.js';
import { requestSync } from './sync.js';

// These concern one photo, so the others are still worth downloading.
const PHOTO_ERROR_CODES = ['photo_not_uploaded', 'not_found'];

/** Downloads what the report needs. Returns the error that left a photo missing, or null. */
async function downloadReportInputs(session, { inspectionId, onProgress }) {
  const photos = listSignedPhotos(await loadSignedContent(session, inspectionId));
  let downloadError = null;
  for (const [index, { id }] of photos.entries()) {
    if (!(await session.fileStorage.hasFile(getPhotoPath(session.userId, id)))) {
      onProgress({ isDownloading: true, processedPhotoCount: index, photoCount: photos.length });
    }
    try {
      await loadPhotoFile(session, id);
    } catch (error) {
      downloadError = error;
      if (!PHOTO_ERROR_CODES.includes(error.code)) {
        break;
      }
    }
  }
  return downloadError;
}

/** generateReport names the photos that are missing; the `cause` added here says why they are. */
async function downloadAndGenerateReport(session, input) {
  const downloadError = await downloadReportInputs(session, input);
  try {
    return await generateReport(session, input);
  } catch (error) {
    error.cause ??= downloadError;
    throw error;
  }
}

/**
 * Loads the inspection's report, and builds it if the phone has none. `report` is
 * `{ pdfUri, previewUri }` of the last good build, which a failed build leaves as it is.
 */
export function useReport(inspectionId) {
  const session = useSession();
  const queryClient = useQueryClient();
  const [report, setReport] = useState(null);
  const [progress, setProgress] = useState(null);

  const mutation = useExclusiveMutation({
    // A reopened screen waits for a build that is still running, which deletes the stored report.
    scope: { id: `report/${inspectionId}` },
    async mutationFn({ isRebuild }) {
      setProgress(null);
      const storedReport = isRebuild ? null : await findStoredReport(session, { inspectionId });
      return (
        storedReport ??
        downloadAndGenerateReport(session, { inspectionId, onProgress: setProgress })
      );
    },
    onError(error) {
      // The sync fails in the same way, which leads to sign-in.
      if ([error.code, error.cause?.code].includes('invalid_token')) {
        requestSync(queryClient);
      }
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
