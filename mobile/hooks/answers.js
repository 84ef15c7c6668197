import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { useServices } from '../context/ServicesContext.js';
import { useAutosavedAnswer } from './drafts.js';
import { useDeleteFindings } from './findings.js';
import { useOpenFindingEditor } from './navigation.js';

/**
 * Returns `chooseAnswer(value)`, which saves the answer of `item` and then asks about its finding:
 * whether to record one for Non-compliant, or to keep one when Non-compliant is changed.
 */
export function useChooseAnswer(inspectionId, item) {
  const { t } = useTranslation();
  const { haptics, logger } = useServices();
  const { requestConfirmation } = useFeedback();
  const { save: saveAnswer } = useAutosavedAnswer(inspectionId, item);
  const deleteFindings = useDeleteFindings();
  const openFindingEditor = useOpenFindingEditor();

  async function offerNewFinding() {
    const isConfirmed = await requestConfirmation({
      title: t('checklist.recordFindingTitle'),
      message: item.text,
      confirmLabel: t('findings.record'),
      cancelLabel: t('checklist.notNow'),
    });
    if (isConfirmed) {
      openFindingEditor({ id: item.findingDrafts[0]?.id, inspectionId, itemId: item.id });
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
    if (isNoncompliant && !wasNoncompliant && !hasFinding) {
      offerNewFinding();
    } else if (wasNoncompliant && !isNoncompliant && hasFinding) {
      offerFindingDeletion();
    }
  }

  return function chooseAnswer(value) {
    haptics.signalSelection().catch((error) => logger.warn('Haptic feedback failed', error));
    saveAnswer(value, { onSuccess: askAboutFinding });
  };
}
