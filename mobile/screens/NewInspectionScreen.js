import { newInspectionSchema } from '@rondalog/domain/inspections.js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '../components/form/FormScrollView.js';
import { InspectionTypeField } from '../components/inspection/InspectionTypeField.js';
import { TemplateField } from '../components/inspection/TemplateField.js';
import { LocationField } from '../components/site/LocationField.js';
import { ClockNotice } from '../components/syncStatus/ClockNotice.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { useServices } from '../context/ServicesContext.js';
import { clearRemovedChoices } from '../hooks/formChoices.js';
import { createFormResolver } from '../hooks/formResolver.js';
import { useNewInspectionOptions, useStartInspection } from '../hooks/inspections.js';
import { layout } from '../styles/layout.js';

function NewInspectionForm({ navigation, sites, templates, lastSiteId }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [inspectionId] = useState(() => createId());
  const startInspection = useStartInspection();
  const lastSite = sites.find((site) => site.id === lastSiteId && !site.archived);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: createFormResolver(newInspectionSchema),
    defaultValues: { type: null, siteId: lastSite?.id ?? null, zoneId: null, templateId: null },
  });
  const values = useWatch({ control });
  const zones = sites.find((site) => site.id === values.siteId)?.zones ?? [];
  const { errors, isSubmitted } = formState;
  const getErrorMessage = (fieldName) => errors[fieldName] && t(errors[fieldName].message);

  /** Sets `fieldName`; a different value also clears the optional `dependentFieldName`. */
  function selectValue(fieldName, value, dependentFieldName) {
    if (dependentFieldName && value !== values[fieldName]) {
      setValue(dependentFieldName, null);
    }
    setValue(fieldName, value, { shouldValidate: isSubmitted });
  }

  function selectTemplate(templateId) {
    selectValue('type', templates.find(({ id }) => id === templateId).type);
    selectValue('templateId', templateId);
  }

  const startIfValid = handleSubmit((fields) =>
    startInspection.mutate(
      { ...fields, inspectionId },
      { onSuccess: () => navigation.replace('ChecklistRunner', { inspectionId }) },
    ),
  );

  function submitForm() {
    clearRemovedChoices(
      { getValues, setValue },
      { siteId: sites, zoneId: zones, templateId: templates },
    );
    startIfValid();
  }

  return (
    <Screen
      title={t('inspections.new')}
      footer={
        <Button
          label={t('inspections.start')}
          isBusy={startInspection.isPending || startInspection.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <FormScrollView>
        <ClockNotice />
        <Card style={layout.column}>
          <InspectionTypeField
            value={values.type}
            errorMessage={getErrorMessage('type')}
            onChange={(type) => selectValue('type', type, 'templateId')}
          />
          <LocationField
            entityType="sites"
            locations={sites}
            value={values.siteId}
            errorMessage={getErrorMessage('siteId')}
            onChange={(siteId) => selectValue('siteId', siteId, 'zoneId')}
          />
          <LocationField
            entityType="zones"
            siteId={values.siteId}
            locations={zones}
            value={values.zoneId}
            errorMessage={getErrorMessage('zoneId')}
            onChange={(zoneId) => selectValue('zoneId', zoneId)}
          />
          <TemplateField
            templates={templates}
            type={values.type}
            value={values.templateId}
            errorMessage={getErrorMessage('templateId')}
            onChange={selectTemplate}
          />
        </Card>
      </FormScrollView>
    </Screen>
  );
}

export function NewInspectionScreen({ navigation }) {
  const { t } = useTranslation();
  const options = useNewInspectionOptions();
  if (!options.data) {
    return <PendingScreen title={t('inspections.new')} query={options} />;
  }
  return <NewInspectionForm navigation={navigation} {...options.data} />;
}
