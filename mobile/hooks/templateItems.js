// `target` is `{ templateId, itemId }`. That of a new item also has the `sectionId`.
import {
  EMPTY_ITEM_FIELDS,
  isBlankItem,
  listSearchableItems,
  searchItems,
} from '@rondalog/domain/templateDrafts.js';
import { itemFieldsSchema } from '@rondalog/domain/templates.js';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { useServices } from '../context/ServicesContext.js';
import { formatItemText } from '../format/templates.js';
import { deleteItem, moveItem, saveItem, saveNewItem } from '../operations/editTemplateDraft.js';
import { loadItemForm } from '../operations/loadTemplateDraft.js';
import { useAutosavedForm } from './autosavedForm.js';
import { createFormResolver } from './formResolver.js';
import { useMoveOperation } from './moves.js';
import { useOperation } from './mutations.js';
import { useCloseScreen } from './navigation.js';
import { useDatabaseQuery } from './queries.js';
import { useSectionsWithItems } from './templateSections.js';

const FORM_OPTIONS = { resolver: createFormResolver(itemFieldsSchema), mode: 'onChange' };

/** `data` is the result of loadItemForm. */
export function useItemForm(target) {
  return useDatabaseQuery(['itemForm', target], (database) => loadItemForm(database, target));
}

/** Returns the draft's `items` that match `searchQuery`, and the `query` that loads the draft. */
export function useItemSearch(templateId, searchQuery) {
  const query = useSectionsWithItems(templateId);
  const allItems = useMemo(() => listSearchableItems(query.data ?? []), [query.data]);
  return { query, items: searchItems(allItems, searchQuery) };
}

export function useMoveItem(target) {
  return useMoveOperation(moveItem, target);
}

/** Takes an item of the draft `templateId`, and asks first. The result is true if it was deleted. */
export function useDeleteItem(templateId) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useOperation(async (session, item) => {
    const isConfirmed = await requestConfirmation({
      title: t('templates.items.deleteTitle'),
      message: t('templates.items.deleteMessage', { name: formatItemText(t, item) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteItem(session, { templateId, itemId: item.id });
    }
    return isConfirmed;
  });
}

/** Returns the `form` and the actions that edit the stored `item` of the draft `templateId`. */
export function useItemEditor(templateId, { id: itemId, text, guidance, required, photoRequired }) {
  const closeScreen = useCloseScreen();
  const deleteMutation = useDeleteItem(templateId);
  const autosave = useAutosavedForm(`templateItem/${itemId}`, saveItem, { templateId, itemId });
  const form = useForm({
    ...FORM_OPTIONS,
    defaultValues: { text, guidance, required, photoRequired },
  });
  const { getValues, trigger } = form;

  // The stored text can be invalid.
  useEffect(() => {
    trigger();
  }, [trigger]);

  function finishDeleting(isDeleted) {
    if (isDeleted) {
      autosave.clearFailure();
      closeScreen();
    }
  }

  return {
    form,
    saveChanges: () => autosave.saveFields(getValues()),
    finishEditing: form.handleSubmit(() => autosave.ensureSaved(closeScreen)),
    deleteItem: () =>
      deleteMutation.mutate({ id: itemId, ...getValues() }, { onSuccess: finishDeleting }),
  };
}

/**
 * Returns the `form` and the actions that append one item after another to a section, and the
 * `addedItems` so far. One form serves them all, so that the keyboard stays open.
 */
export function useNewItemEditor({ templateId, sectionId }) {
  const { createId } = useServices();
  const closeScreen = useCloseScreen();
  const [itemId, setItemId] = useState(() => createId());
  const [addedItems, setAddedItems] = useState([]);
  const target = { templateId, sectionId, itemId };
  const autosave = useAutosavedForm(`templateItem/${itemId}`, saveNewItem, target);
  const form = useForm({ ...FORM_OPTIONS, defaultValues: EMPTY_ITEM_FIELDS });

  function startNextItem(fields) {
    setAddedItems([...addedItems, fields]);
    setItemId(createId());
    form.reset({ ...fields, text: '', guidance: '' }, { keepFieldsRef: true });
    form.setFocus('text');
  }

  const submitAndClose = form.handleSubmit(() => autosave.ensureSaved(closeScreen));

  return {
    form,
    addedItems,
    saveChanges: () => autosave.saveFields(form.getValues()),
    addAnotherItem: form.handleSubmit((fields) =>
      autosave.ensureSaved(() => startNextItem(fields)),
    ),
    finishEditing: () => (isBlankItem(form.getValues()) ? closeScreen() : submitAndClose()),
  };
}
