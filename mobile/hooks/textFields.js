import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { deleteSetting, getSetting, setSetting } from '../database/settings.js';
import { commitPlanText, savePlanTextDraft } from '../operations/planTexts.js';
import { commitText, saveTextDraft } from '../operations/textFields.js';
import { findPendingSaveInput, useAutosave } from './mutations.js';
import { invalidateDatabaseQueries, useDatabaseQuery } from './queries.js';

const INSPECTION_OPERATIONS = { saveDraft: saveTextDraft, commitDraft: commitText };
const PLAN_OPERATIONS = { saveDraft: savePlanTextDraft, commitDraft: commitPlanText };

export function getFieldSaveKey({ findingId, inspectionId, itemId, fieldName }) {
  return ['field', findingId ?? inspectionId, itemId, fieldName].join('/');
}

/**
 * Holds the text of a `field` of a draft inspection (operations/textFields.js) or of an action plan
 * (operations/planTexts.js). Each change is saved at once, and committed when the field, its card
 * or its screen is left. A new `storedText`, as from a pull, replaces the text except while
 * `isTyping`: between a keystroke and its commit.
 */
export function useAutosavedText(field, storedText) {
  const queryClient = useQueryClient();
  const saveKey = getFieldSaveKey(field);
  const operations = field.findingId ? PLAN_OPERATIONS : INSPECTION_OPERATIONS;
  // A field that is reopened while its commit is running would start from outdated `storedText`.
  const [shownText, setShownText] = useState(
    () => findPendingSaveInput(queryClient, saveKey)?.text ?? storedText,
  );
  const [isTyping, setIsTyping] = useState(false);
  const [previousStoredText, setPreviousStoredText] = useState(storedText);
  if (storedText !== previousStoredText) {
    setPreviousStoredText(storedText);
    if (!isTyping) {
      setShownText(storedText);
    }
  }
  const uncommittedChangeRef = useRef(null);
  const { save: saveChange, isError: hasSaveError } = useAutosave(
    saveKey,
    async (session, { isCommit, ...change }) => {
      if (isCommit) {
        await operations.commitDraft(session, change);
        await invalidateDatabaseQueries(queryClient);
      } else {
        await operations.saveDraft(session, change);
      }
    },
  );

  function changeText(text) {
    setShownText(text);
    setIsTyping(true);
    uncommittedChangeRef.current = { field, text };
    saveChange({ field, text, isCommit: false });
  }

  const commitChanges = useCallback(() => {
    const change = uncommittedChangeRef.current;
    function restoreChange() {
      uncommittedChangeRef.current = change;
    }
    if (change) {
      uncommittedChangeRef.current = null;
      saveChange(
        { ...change, isCommit: true },
        { onSuccess: () => setIsTyping(false), onError: restoreChange },
      );
    }
  }, [saveChange]);

  useFocusEffect(useCallback(() => commitChanges, [commitChanges]));

  return { text: shownText, isTyping, hasSaveError, changeText, commitChanges };
}

/**
 * Keeps the text of a field that has no record yet, under `key`, so that it survives Back and a
 * killed process. `text` is undefined while loading, and null if nothing was typed.
 */
export function useUnsubmittedText(key) {
  const settingKey = `unsubmittedText/${key}`;
  const query = useDatabaseQuery([settingKey], (database) => getSetting(database, settingKey));
  // A failure is only logged: submitting the field reports the same error.
  const { save } = useAutosave(
    settingKey,
    ({ database }, text) =>
      text === null ? deleteSetting(database, settingKey) : setSetting(database, settingKey, text),
    { onError: undefined },
  );
  return {
    text: query.isError ? null : query.data,
    saveText: (text) => save(text),
    discardText: () => save(null),
  };
}
