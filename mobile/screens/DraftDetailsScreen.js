import { equipmentIdSchema, remarksSchema } from '@rondalog/domain/inspections.js';
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { useTranslation } from 'react-i18next';

import { AutosavedTextField } from '../components/form/AutosavedTextField.js';
import { FormScrollView } from '../components/form/FormScrollView.js';
import { HistoryButton } from '../components/history/HistoryButton.js';
import { PendingInspectionScreen } from '../components/inspection/PendingInspectionScreen.js';
import { LocationField } from '../components/site/LocationField.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { LabeledValue } from '../components/ui/LabeledValue.js';
import { Screen } from '../components/ui/Screen.js';
import { useDraftOutline } from '../hooks/drafts.js';
import { useChangeDraftZone } from '../hooks/inspections.js';
import { useSites } from '../hooks/locations.js';
import { useCloseScreen } from '../hooks/navigation.js';
import { layout } from '../styles/layout.js';

function LocationCard({ inspection, site, zone }) {
  const { t } = useTranslation();
  const changeZone = useChangeDraftZone();
  const zones = useSites().data?.find(({ id }) => id === site.id)?.zones;
  return (
    <Card style={layout.column}>
      <LabeledValue label={t('terms.template')} value={inspection.templateName} />
      <LabeledValue label={t('terms.site')} value={site.name} />
      <LocationField
        entityType="zones"
        siteId={site.id}
        locations={zones ?? [zone]}
        value={zone.id}
        onChange={(zoneId) => changeZone.mutate({ inspectionId: inspection.id, zoneId })}
      />
    </Card>
  );
}

function NotesCard({ inspection, textDrafts }) {
  const { t } = useTranslation();

  function getFieldProps(fieldName) {
    const textDraft = textDrafts.find((draft) => draft.fieldName === fieldName);
    return {
      field: { inspectionId: inspection.id, itemId: null, fieldName },
      storedText: textDraft?.text ?? inspection[fieldName],
      label: t(`terms.${fieldName}`),
      placeholder: t('checklist.optional'),
    };
  }

  return (
    <Card style={layout.column}>
      <AutosavedTextField
        {...getFieldProps('equipmentId')}
        schema={equipmentIdSchema}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <AutosavedTextField
        {...getFieldProps('remarks')}
        schema={remarksSchema}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
    </Card>
  );
}

export function DraftDetailsScreen({ route }) {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const outline = useDraftOutline(inspectionId);
  if (!outline.isSuccess) {
    return (
      <PendingInspectionScreen
        title={t('checklist.details')}
        inspectionId={inspectionId}
        query={outline}
      />
    );
  }
  return (
    <Screen
      title={t('checklist.details')}
      footer={<Button label={t('common.done')} onPress={closeScreen} />}
    >
      <FormScrollView>
        <LocationCard {...outline.data} />
        <NotesCard {...outline.data} />
        <HistoryButton entityType="inspections" entityId={inspectionId} />
      </FormScrollView>
    </Screen>
  );
}
