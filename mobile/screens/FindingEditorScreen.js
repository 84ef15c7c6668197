import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FindingFields } from '../components/finding/FindingFields.js';
import { SeverityChip } from '../components/finding/SeverityChip.js';
import { FormScrollView } from '../components/form/FormScrollView.js';
import { PhotoFields } from '../components/photo/PhotoFields.js';
import { PhotoGrid } from '../components/photo/PhotoGrid.js';
import { AppText } from '../components/ui/AppText.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { Card } from '../components/ui/Card.js';
import { LabeledValue } from '../components/ui/LabeledValue.js';
import { Notice } from '../components/ui/Notice.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { formatFindingItem } from '../format/findings.js';
import { useFindingEditor } from '../hooks/findingEditor.js';
import { useFindingForm } from '../hooks/findings.js';
import { usePhotoPicker } from '../hooks/photos.js';
import { layout } from '../styles/layout.js';

function FindingNotice({ form }) {
  const { t } = useTranslation();
  if (form.lockReason) {
    const reason = t(`findings.locked.${form.lockReason}`);
    return <Notice icon="lock-closed" message={t('findings.lockedWithChanges', { reason })} />;
  }
  if (form.isNew && form.isInspectionFinished) {
    return <Notice message={t('findings.inspectionFinished')} />;
  }
  if (form.isSigned) {
    return <Notice tone="primary" icon="information-circle" message={t('findings.signedNotice')} />;
  }
  return null;
}

function LockedFinding({ form: { lockReason, fields, photos, item } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('checklist.finding')} subtitle={formatFindingItem(item)}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <Notice tone="primary" icon="lock-closed" message={t(`findings.locked.${lockReason}`)} />
        <Card>
          <View style={layout.row}>
            <SeverityChip severity={fields.severity} />
          </View>
          <AppText variant="heading">{fields.description}</AppText>
          <LabeledValue label={t('terms.immediateAction')} value={fields.immediateAction} />
          <PhotoGrid photos={photos} />
        </Card>
      </ScrollView>
    </Screen>
  );
}

function FindingEditor({ target, form }) {
  const { t } = useTranslation();
  const editor = useFindingEditor(target, form);
  const owner = { ...target, ownerType: 'finding' };
  const picker = usePhotoPicker(owner);
  if (form.lockReason && !editor.hasChanges) {
    return <LockedFinding form={form} />;
  }

  return (
    <Screen
      title={form.isNew ? t('findings.record') : t('findings.edit')}
      subtitle={formatFindingItem(form.item)}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('common.cancel')}
            disabled={picker.isSaving}
            onPress={editor.cancelEditing}
          />
          <Button
            label={form.lockReason ? t('findings.saveAsNew') : t('findings.save')}
            isBusy={editor.isSaving || picker.isSaving}
            onPress={editor.submitFinding}
          />
        </ButtonRow>
      }
    >
      <FormScrollView>
        <FindingNotice form={form} />
        <FindingFields control={editor.control} onChange={editor.saveDraft} />
        <Card>
          <PhotoFields
            title={t('photos.title')}
            owner={owner}
            photos={form.photos}
            picker={picker}
          />
        </Card>
        {form.canDelete && !form.lockReason && (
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
