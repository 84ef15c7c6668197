import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { listTemplates } from '../database/templates.js';
import { AppError } from '../errors.js';
import { hasDraftChanges } from '../operations/loadTemplateDraft.js';
import {
  createTemplateDraft,
  discardTemplateDraft,
  duplicateTemplate,
  openTemplateDraft,
} from '../operations/templateDrafts.js';
import { exportTemplate } from '../operations/templateExport.js';
import { setTemplateActive } from '../operations/templates.js';
import { useOperation } from './mutations.js';
import { useIsConnected } from './network.js';
import { usePagedQuery } from './queries.js';

export function useTemplates(searchQuery) {
  return usePagedQuery(['templates', searchQuery], (database, page) =>
    listTemplates(database, searchQuery, page),
  );
}

/** Runs an `operation` that returns the id of a template draft, and opens that draft's editor. */
function useEditorOperation(operation) {
  const navigation = useNavigation();
  return useOperation(operation, {
    onSuccess(templateId) {
      if (navigation.isFocused()) {
        navigation.navigate('TemplateEditor', { templateId });
      }
    },
  });
}

export function useCreateTemplate() {
  return useEditorOperation(createTemplateDraft);
}

export function useEditTemplate() {
  return useEditorOperation(openTemplateDraft);
}

export function useDuplicateTemplate() {
  return useEditorOperation(duplicateTemplate);
}

export function useExportTemplate() {
  const { i18n } = useTranslation();
  const isConnected = useIsConnected();
  return useOperation((session, { templateId }) => {
    if (!isConnected) {
      throw new AppError('export_offline', `Cannot export template ${templateId} while offline`);
    }
    return exportTemplate(session, { templateId, language: i18n.language });
  });
}

/** Takes a row of useTemplates, and asks before deactivating it. */
export function useToggleTemplateActive() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useOperation(async (session, { id, name, active }) => {
    const isConfirmed =
      !active ||
      (await requestConfirmation({
        title: t('templates.deactivateTitle'),
        message: t('templates.deactivateMessage', { name }),
        confirmLabel: t('templates.deactivate'),
      }));
    if (isConfirmed) {
      await setTemplateActive(session, { templateId: id, active: !active });
    }
  });
}

/** Asks first if the draft holds a change. The result is true if the draft was discarded. */
export function useDiscardTemplateDraft() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useOperation(async (session, { templateId }) => {
    const isConfirmed =
      !(await hasDraftChanges(session.database, templateId)) ||
      (await requestConfirmation({
        title: t('templates.discardTitle'),
        message: t('templates.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('templates.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await discardTemplateDraft(session, { templateId });
    }
    return isConfirmed;
  });
}
