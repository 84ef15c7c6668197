// One query holds a whole draft. Each component selects its own part of it, and an answer replaces
// one item in the cache, so a tap re-renders only that item's card and the progress bar.
import { useIsFocused } from '@react-navigation/native';
import { countAnswers } from '@rondalog/domain/answers.js';
import { groupItemsBySection } from '@rondalog/domain/templates.js';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { useSession } from '../context/SessionContext.js';
import { getDraftErrorCode } from '../database/finishedDrafts.js';
import { setCurrentSectionIndex } from '../database/inspections.js';
import { AppError } from '../errors.js';
import { markUnansweredNotApplicable } from '../operations/answers.js';
import { loadDraft } from '../operations/loadDraft.js';
import { useAutosave, useOperation } from './mutations.js';
import { DATABASE_KEY } from './queries.js';

function getDraftKey(inspectionId) {
  return [DATABASE_KEY, 'draft', inspectionId];
}

/** Throws an AppError that says what a pull has done, unless `inspectionId` is a whole draft. */
export async function assertDraftAvailable(database, inspectionId) {
  const errorCode = await getDraftErrorCode(database, inspectionId);
  if (errorCode) {
    throw new AppError(errorCode, `Inspection ${inspectionId} is not available as a draft`);
  }
}

async function loadDraftWithSections(transaction, inspectionId) {
  await assertDraftAvailable(transaction, inspectionId);
  const draft = await loadDraft(transaction, inspectionId);
  const sections = groupItemsBySection(draft.items).map(({ name, items }) => ({
    name,
    itemIndexes: items.map((item) => item.order),
  }));
  return { ...draft, sections };
}

function useDraftQuery(inspectionId, options) {
  const { database } = useSession();
  return useQuery({
    queryKey: getDraftKey(inspectionId),
    queryFn: () =>
      database.transact((transaction) => loadDraftWithSections(transaction, inspectionId)),
    ...options,
  });
}

/** Reads part of the draft that the screen has loaded with useDraftOutline. */
function useDraftPart(inspectionId, select) {
  return useDraftQuery(inspectionId, { select, enabled: false }).data;
}

function selectOutline({ inspection, site, zone, sections, textDrafts }) {
  return { inspection, site, zone, sections, textDrafts };
}

function selectAnsweredCount(draft) {
  return draft.items.filter((item) => item.answer.value !== null).length;
}

function selectGeneralFindings({ findings, findingDrafts }) {
  const hasNoItem = ({ itemId }) => itemId === null;
  return { findings: findings.filter(hasNoItem), findingDrafts: findingDrafts.filter(hasNoItem) };
}

/** Loads the draft. `data` is the part of it that no answer changes. */
export function useDraftOutline(inspectionId) {
  return useDraftQuery(inspectionId, { select: selectOutline, enabled: useIsFocused() });
}

export function useDraftItem(inspectionId, itemIndex) {
  return useDraftPart(inspectionId, (draft) => draft.items[itemIndex]);
}

export function useAnsweredCount(inspectionId) {
  return useDraftPart(inspectionId, selectAnsweredCount);
}

export function useHasUnansweredItems(inspectionId, section) {
  return useDraftPart(inspectionId, (draft) =>
    section.itemIndexes.some((itemIndex) => draft.items[itemIndex]?.answer.value === null),
  );
}

/** Returns each section's `name` with the counts of countAnswers. */
export function useSectionProgress(inspectionId) {
  return useDraftPart(inspectionId, (draft) =>
    groupItemsBySection(draft.items).map(({ name, items }) => ({ name, ...countAnswers(items) })),
  );
}

/** Returns the `findings` and `findingDrafts` that belong to no item. */
export function useGeneralFindings(inspectionId) {
  return useDraftPart(inspectionId, selectGeneralFindings);
}

/** Returns useAutosave for `operation(session, fields)`, which returns the new answer of `item`. */
export function useAutosavedAnswer(inspectionId, item, operation) {
  const queryClient = useQueryClient();

  // Only the fields that loadDraft reads, so that the reload after a sync finds the item unchanged.
  function updateCachedAnswer({ id, itemId, value, comment, answeredAt, stillOpenFindingId }) {
    const answer = { id, itemId, value, comment, answeredAt, stillOpenFindingId };
    queryClient.setQueryData(getDraftKey(inspectionId), (draft) => {
      if (!draft) {
        return undefined;
      }
      const items = [...draft.items];
      items[item.order] = { ...items[item.order], answer };
      return { ...draft, items };
    });
  }

  return useAutosave(
    `answer/${inspectionId}/${item.id}`,
    (session, fields) => operation(session, { inspectionId, itemId: item.id, ...fields }),
    { onSuccess: updateCachedAnswer },
  );
}

/** Stores `sectionIndex` as the section at which the draft resumes. A failure is only logged. */
export function useSaveSectionIndex(inspectionId, sectionIndex) {
  const { database, logger } = useSession();
  useEffect(() => {
    setCurrentSectionIndex(database, inspectionId, sectionIndex).catch((error) =>
      logger.warn(`Failed to store sectionIndex ${sectionIndex}`, error),
    );
  }, [database, logger, inspectionId, sectionIndex]);
}

/** Takes a section of useDraftOutline, and asks first. */
export function useMarkRestNotApplicable(inspectionId) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { requestConfirmation } = useFeedback();

  return useOperation(async (session, section) => {
    const { items } = queryClient.getQueryData(getDraftKey(inspectionId));
    const counts = countAnswers(section.itemIndexes.map((itemIndex) => items[itemIndex]));
    const isConfirmed = await requestConfirmation({
      title: t('checklist.markRestTitle'),
      message: t('checklist.markRestMessage', {
        count: counts.itemCount - counts.answeredCount,
        sectionName: section.name,
      }),
      confirmLabel: t('checklist.markRestConfirm'),
    });
    if (isConfirmed) {
      await markUnansweredNotApplicable(session, { inspectionId, sectionName: section.name });
    }
  });
}
