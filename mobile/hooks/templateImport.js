// `source` is described in operations/templateImport.js.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { parseChecklist } from '@rondalog/domain/import/parseChecklist.js';
import { assignColumn } from '@rondalog/domain/import/preview.js';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { useServices } from '../context/ServicesContext.js';
import { useSession } from '../context/SessionContext.js';
import { deleteTemporaryFile } from '../operations/mediaFiles.js';
import {
  createImportedDraft,
  loadPastedText,
  loadSheet,
  savePastedText,
} from '../operations/templateImport.js';
import { useAutosavedForm } from './autosavedForm.js';
import { useOperation } from './mutations.js';
import { useReplaceStackedScreens } from './navigation.js';
import { useDatabaseQuery } from './queries.js';

export function useStoredPastedText() {
  return useDatabaseQuery(['pastedChecklist'], loadPastedText);
}

/** Like useState for the pasted text, which is also saved at each change. */
export function usePastedText(storedText) {
  const [pastedText, setPastedText] = useState(storedText);
  const { saveFields } = useAutosavedForm('pastedChecklist', savePastedText);

  function changePastedText(text) {
    setPastedText(text);
    saveFields({ pastedText: text });
  }

  return [pastedText, changePastedText];
}

/** Opens the system's file picker, and then the preview of the chosen file. */
export function usePickChecklistFile() {
  const navigation = useNavigation();
  return useOperation(({ documentPicker }) => documentPicker.pickDocument(), {
    onSuccess(file) {
      if (file) {
        navigation.navigate('ImportPreview', { file });
      }
    },
  });
}

/** Deletes the picker's copy of `file`, if there is one, when the screen closes. */
function useFileCleanup(file) {
  const services = useServices();
  const uri = file?.uri;
  useEffect(() => {
    return function deleteCopy() {
      if (uri) {
        deleteTemporaryFile(services, uri);
      }
    };
  }, [services, uri]);
}

/**
 * Returns the `query` of the selected sheet, its `sheetName`, all `sheetNames` and `selectSheet`.
 * The names come from the default sheet's reply, so they remain if another sheet is refused.
 */
export function useImportSheets(source) {
  const session = useSession();
  const importId = useId();
  const [selectedName, setSelectedName] = useState(null);
  const getQueryOptions = (sheetName) => ({
    queryKey: ['importSheet', importId, sheetName],
    queryFn: () => loadSheet(session, { source, sheetName }),
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });
  const { data: defaultSheet } = useQuery(getQueryOptions(null));
  const query = useQuery(getQueryOptions(selectedName));
  useFileCleanup(source.file);

  return {
    query,
    sheetName: selectedName ?? defaultSheet?.sheetName,
    sheetNames: defaultSheet?.sheetNames ?? [],
    selectSheet: (name) => setSelectedName(name === defaultSheet.sheetName ? null : name),
  };
}

/** Makes Back ask first while the preview `hasRowChanges`. Opening the editor is a RESET action. */
function useBackConfirmation(hasRowChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  usePreventRemove(hasRowChanges, async ({ data: { action } }) => {
    const isConfirmed =
      action.type === 'RESET' ||
      (await requestConfirmation({
        title: t('templates.discardTitle'),
        message: t('import.preview.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('templates.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  });
}

/**
 * Returns the `checklist` that parseChecklist makes of `rows` with the user's corrections, the
 * functions that correct it, and `undoRowChange`, which is null while there is nothing to undo.
 */
export function useChecklistPreview(rows) {
  const { t } = useTranslation();
  const [columns, setColumns] = useState({});
  const [rowChanges, setRowChanges] = useState([]);
  const defaultSectionName = t('import.defaultSection');
  const checklist = useMemo(
    () =>
      parseChecklist(rows, {
        columns,
        rowTypes: Object.fromEntries(rowChanges),
        defaultSectionName,
      }),
    [rows, columns, rowChanges, defaultSectionName],
  );
  const setRowType = useCallback(
    (rowKey, rowType) => setRowChanges((changes) => [...changes, [rowKey, rowType]]),
    [],
  );
  useBackConfirmation(rowChanges.length > 0);

  return {
    checklist,
    setRowType,
    setColumn: (role, columnIndex) => setColumns(assignColumn(columns, role, columnIndex)),
    undoRowChange: rowChanges.length > 0 ? () => setRowChanges(rowChanges.slice(0, -1)) : null,
  };
}

/** Takes `{ source, checklist }`, and puts the new draft's editor in place of the import's screens. */
export function useFinishImport() {
  const replaceStackedScreens = useReplaceStackedScreens();
  return useOperation(createImportedDraft, {
    onSuccess: (templateId) => replaceStackedScreens('TemplateEditor', { templateId }),
  });
}
