import { getItemNumber } from '@rondalog/domain/templates.js';
import { useTranslation } from 'react-i18next';

import { FindingFields } from '../components/finding/FindingFields.js';
import { FormScrollView } from '../components/form/FormScrollView.js';
import { PhotoEditor } from '../components/photo/PhotoEditor.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { Notice } from '../components/ui/Notice.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { joinParts } from '../format/text.js';
import { useFindingEditor } from '../hooks/findingEditor.js';
import { useFindingForm } from '../hooks/findings.js';
import { usePhotoPicker } from '../hooks/photos.js';

function FindingEditor({ target, form }) {
  const { t } = useTranslation();
  const editor = useFindingEditor(target, form);
  const owner = { ...target, ownerType: 'finding' };
  const picker = usePhotoPicker(owner);

  return (
    <Screen
      title={form.isNew ? t('findings.record') : t('findings.edit')}
      subtitle={form.item && joinParts(getItemNumber(form.item), form.item.text)}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('common.cancel')}
            disabled={picker.isSaving}
            onPress={editor.cancelEditing}
          />
          <Button
            label={t('findings.save')}
            isBusy={editor.isSaving || picker.isSaving}
            onPress={editor.submitFinding}
          />
        </ButtonRow>
      }
    >
      <FormScrollView>
        {form.isSigned && (
          <Notice tone="primary" icon="information-circle" message={t('findings.signedNotice')} />
        )}
        <FindingFields control={editor.control} onChange={editor.saveDraft} />
        <PhotoEditor owner={owner} photos={form.photos} picker={picker} />
        {form.canDelete && (
          <Button
            variant="text"
            tone="danger"
            icon="trash-outline"
            label={t('findings.delete')}
            onPress={editor.deleteFinding}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}

/** The route's params are the finding's target: `{ findingId, inspectionId, itemId }`. */
export function FindingEditorScreen({ route }) {
  const { t } = useTranslation();
  const form = useFindingForm(route.params);
  if (!form.data) {
    return <PendingScreen title={t('checklist.finding')} query={form} />;
  }
  return <FindingEditor target={route.params} form={form.data} />;
}
