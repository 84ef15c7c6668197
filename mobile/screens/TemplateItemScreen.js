import { useTranslation } from 'react-i18next';

import { FormScrollView } from '../components/form/FormScrollView.js';
import { ItemFields } from '../components/template/ItemFields.js';
import { Button } from '../components/ui/Button.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { formatSectionName } from '../format/templates.js';
import { useItemEditor, useItemForm } from '../hooks/templateItems.js';

function ItemEditor({ templateId, item, section }) {
  const { t } = useTranslation();
  const editor = useItemEditor(templateId, item);
  return (
    <Screen
      title={t('checklist.item', { number: item.number })}
      subtitle={formatSectionName(t, section)}
      footer={<Button label={t('common.done')} onPress={editor.finishEditing} />}
    >
      <FormScrollView>
        <ItemFields
          control={editor.form.control}
          onChange={editor.saveChanges}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
        />
        <Button
          variant="text"
          tone="danger"
          icon="trash-outline"
          label={t('templates.items.delete')}
          onPress={editor.deleteItem}
        />
      </FormScrollView>
    </Screen>
  );
}

/** The route's params are `{ templateId, itemId }`. */
export function TemplateItemScreen({ route }) {
  const { t } = useTranslation();
  const form = useItemForm(route.params);
  if (!form.data) {
    return <PendingScreen title={t('templates.items.label')} query={form} />;
  }
  return <ItemEditor templateId={route.params.templateId} {...form.data} />;
}
