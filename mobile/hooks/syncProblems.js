import { useFocusEffect } from '@react-navigation/native';
import { groupRecordsBy } from '@rondalog/domain/collections.js';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { listProblemGroups } from '../database/problemGroups.js';
import { deleteConflicts } from '../database/syncProblems.js';
import { deleteUploads } from '../database/uploads.js';
import { formatDiscardWarning } from '../format/syncProblems.js';
import { discardRefusedRecord, retryRefusedRecords } from '../sync/refusals.js';
import { retryUploads } from '../sync/uploads.js';
import { useOperation } from './mutations.js';
import { usePagedQuery } from './queries.js';
import { requestSync } from './sync.js';

/** `data` is the groups of listProblemGroups. */
export function useProblemGroups() {
  return usePagedQuery(['problemGroups'], listProblemGroups);
}

/** Clears the banners that lead to the Sync screen, when it is reached in any other way. */
export function useClearProblemBanners() {
  const { clearError } = useFeedback();
  useFocusEffect(
    useCallback(() => {
      clearError('sync_conflict');
      clearError('sync_refusal');
    }, [clearError]),
  );
}

/** Like useOperation, and then starts a sync without waiting for it. */
function useOperationWithSync(operation) {
  const queryClient = useQueryClient();
  return useOperation(operation, {
    onSuccess() {
      requestSync(queryClient);
    },
  });
}

/** Takes the ids of failed uploads. A photo's upload has the photo's id. */
export function useRetryUploads() {
  return useOperationWithSync(async (session, uploadIds) => {
    for (const uploadId of uploadIds) {
      await retryUploads(session, { uploadId });
    }
  });
}

/** Takes the `problems` of a group of refusals. */
export function useRetryRefusals() {
  return useOperationWithSync(retryRefusedRecords);
}

async function discardGroup(session, { problemType, problems }) {
  if (problemType === 'failure') {
    const uploadIds = problems.map((problem) => problem.entityId);
    await deleteUploads(session.database, uploadIds);
    return;
  }
  for (const problem of problems) {
    await discardRefusedRecord(session, problem);
  }
}

/** Takes a group of refusals or failures, and first says what will be lost. */
export function useDiscardProblems() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { requestConfirmation } = useFeedback();
  return useOperation(async (session, group) => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: formatDiscardWarning(t, group),
      confirmLabel: t('common.discard'),
      cancelLabel: t('sync.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardGroup(session, group);
      requestSync(queryClient);
    }
  });
}

/** Takes the `problems` of a group of conflicts. Asks first if it `hasValues` that would disappear. */
export function useDismissConflicts() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useOperation(async ({ database }, { problems, hasValues }) => {
    const isConfirmed =
      !hasValues ||
      (await requestConfirmation({
        title: t('sync.dismissTitle'),
        message: t('sync.dismissMessage'),
        confirmLabel: t('common.dismiss'),
        cancelLabel: t('sync.keep'),
      }));
    if (isConfirmed) {
      for (const [entityType, conflicts] of groupRecordsBy(problems, 'entityType')) {
        const entityIds = conflicts.map((conflict) => conflict.entityId);
        await deleteConflicts(database, entityType, entityIds);
      }
    }
  });
}
