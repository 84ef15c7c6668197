import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { useServices } from '../context/ServicesContext.js';
import { setAnswerValue } from '../operations/answers.js';
import { linkStillOpenFinding, unlinkStillOpenFinding } from '../operations/stillOpen.js';
import { useAutosavedAnswer } from './drafts.js';
import { useDeleteFindings } from './findings.js';
import { useOpenFindingEditor } from './navigation.js';

/** Returns a function that opens the editor for the unsaved finding of `item`, or for a new one. */
export function useRecordFinding(inspectionId, item) {
  const openFindingEditor = useOpenFindingEditor();
  return () => openFindingEditor({ id: item.findingDrafts[0]?.id, inspectionId, itemId: item.id });
}

/** Returns `linkFinding(findingId)` and `unlinkFinding()` for the answer of `item`. */
export function useStillOpenLink(inspectionId, item) {
  const link = useAutosavedAnswer(inspectionId, item, linkStillOpenFinding);
  const unlink = useAutosavedAnswer(inspectionId, item, unlinkStillOpenFinding);
  return {
    linkFinding: (findingId) => link.save({ findingId }),
    unlinkFinding: () => unlink.save({}),
  };
}

/**
 * Returns `chooseAnswer(value)`, which saves the answer of `item` and then asks about its finding:
 * whether to record one for Non-compliant, or to keep one when Non-compliant is changed. If the
 * item has earlier findings, `offerStillOpen()` replaces the first question.
 */
export function useChooseAnswer(inspectionId, item, offerStillOpen) {
  const { t } = useTranslation();
  const { haptics, logger } = useServices();
  const { requestConfirmation } = useFeedback();
  const { save: saveAnswer } = useAutosavedAnswer(inspectionId, item, setAnswerValue);
  const deleteFindings = useDeleteFindings();
  const recordFinding = useRecordFinding(inspectionId, item);

  async function offerNewFinding() {
    const isConfirmed = await requestConfirmation({
      title: t('checklist.recordFindingTitle'),
      message: item.text,
      confirmLabel: t('findings.record'),
      cancelLabel: t('checklist.notNow'),
    });
    if (isConfirmed) {
      recordFinding();
    }
  }

  async function offerFindingDeletion() {
    const count = item.findings.length;
    const isConfirmed = await requestConfirmation({
      title: t('checklist.keepFindingTitle', { count }),
      message: t('checklist.keepFindingMessage', { count }),
      confirmLabel: t('checklist.deleteFinding', { count }),
      cancelLabel: t('checklist.keepFinding', { count }),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteFindings.mutate({ findingIds: item.findings.map((finding) => finding.id) });
    }
  }

  function askAboutFinding(answer) {
    const wasNoncompliant = item.answer.value === 'noncompliant';
    const isNoncompliant = answer.value === 'noncompliant';
    const hasFinding = item.findings.length > 0;
    const needsFinding = isNoncompliant && !wasNoncompliant && !hasFinding;
    if (needsFinding && item.earlierFindings.length > 0) {
      offerStillOpen();
    } else if (needsFinding) {
      offerNewFinding();
    } else if (wasNoncompliant && !isNoncompliant && hasFinding) {
      offerFindingDeletion();
    }
  }

  return function chooseAnswer(value) {
    haptics.signalSelection().catch((error) => logger.warn('Haptic feedback failed', error));
    saveAnswer({ value }, { onSuccess: askAboutFinding });
  };
}
