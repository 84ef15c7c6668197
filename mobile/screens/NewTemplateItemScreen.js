import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '../components/form/FormScrollView.js';
import { ItemFields } from '../components/template/ItemFields.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { DisabledReason } from '../components/ui/DisabledReason.js';
import { Notice } from '../components/ui/Notice.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { formatItemLimit, formatSectionName } from '../format/templates.js';
import { joinParts } from '../format/text.js';
import { useNewItemEditor } from '../hooks/templateItems.js';
import { useSectionSummary } from '../hooks/templateSections.js';

function NewItemEditor({ target, summary: { section, templateItemCount } }) {
  const { t } = useTranslation();
  const editor = useNewItemEditor(target);
  // A reloaded count would include the items that were added here.
  const [initialItemCount] = useState(templateItemCount);
  const { addedItems } = editor;
  const limitMessage = formatItemLimit(t, initialItemCount + addedItems.length + 1);

  return (
    <Screen
      title={t('templates.items.new')}
      subtitle={joinParts(
        section ? formatSectionName(t, section) : t('templates.sections.new'),
        addedItems.length > 0 && t('templates.items.addedCount', { count: addedItems.length }),
      )}
      footer={
        <>
          <DisabledReason reason={limitMessage} />
          <ButtonRow>
            <Button variant="outline" label={t('common.done')} onPress={editor.finishEditing} />
            <Button
              label={t('templates.items.addAnother')}
              disabled={limitMessage !== null}
              onPress={editor.addAnotherItem}
            />
          </ButtonRow>
        </>
      }
    >
      <FormScrollView>
        <ItemFields
          control={editor.form.control}
          onChange={editor.saveChanges}
          onSubmitEditing={limitMessage ? editor.finishEditing : editor.addAnotherItem}
          submitBehavior="submit"
          enterKeyHint="next"
          autoFocus
        />
        {addedItems.length > 0 && (
          <Notice
            tone="success"
            icon="checkmark-circle"
            message={t('templates.items.added', {
              text: addedItems.at(-1).text,
            })}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}

/** The route's params are `{ templateId, sectionId }`. */
export function NewTemplateItemScreen({ route }) {
  const { t } = useTranslation();
  const summary = useSectionSummary(route.params);
  if (!summary.data) {
    return <PendingScreen title={t('templates.items.new')} query={summary} />;
  }
  return <NewItemEditor target={route.params} summary={summary.data} />;
}
