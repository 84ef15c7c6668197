// `target` is `{ templateId, sectionId }`.
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { formatSectionName } from '../format/templates.js';
import { deleteSection, moveSection, saveSection } from '../operations/editTemplateDraft.js';
import {
  loadSectionForm,
  loadSectionSummary,
  loadSectionsWithItems,
} from '../operations/loadTemplateDraft.js';
import { useAutosavedForm } from './autosavedForm.js';
import { useMoveOperation } from './moves.js';
import { useOperation } from './mutations.js';
import { useDatabaseQuery } from './queries.js';

export function useSectionsWithItems(templateId) {
  return useDatabaseQuery(['templateSections', templateId], (database) =>
    loadSectionsWithItems(database, templateId),
  );
}

export function useSectionSummary(target) {
  return useDatabaseQuery(['sectionSummary', target], (database) =>
    loadSectionSummary(database, target),
  );
}

export function useSectionForm(target) {
  return useDatabaseQuery(['sectionForm', target], (database) => loadSectionForm(database, target));
}

export function useAutosavedSection(target) {
  return useAutosavedForm(`templateSection/${target.sectionId}`, saveSection, target);
}

export function useMoveSection(target) {
  return useMoveOperation(moveSection, target);
}

/** Takes a section of the draft `templateId`, and asks first. The result is true if it was deleted. */
export function useDeleteSection(templateId) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useOperation(async (session, section) => {
    const isConfirmed = await requestConfirmation({
      title: t('templates.sections.deleteTitle'),
      message: t('templates.sections.deleteMessage', {
        name: formatSectionName(t, section),
        count: section.itemCount,
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSection(session, { templateId, sectionId: section.id });
    }
    return isConfirmed;
  });
}
