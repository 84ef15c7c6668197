import { actionPlanFieldsSchema } from '@rondalog/domain/actionPlans.js';
import { MAX_LONG_TEXT_LENGTH } from '@rondalog/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { BoundTextField } from '../form/AutosavedTextField.js';
import { PhotoFields } from '../photo/PhotoFields.js';
import { Card } from '../ui/Card.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { DueDateField } from './DueDateField.js';
import { ResponsibleField } from './ResponsibleField.js';

const MAX_HALF_WIDTH_NAME_LENGTH = 16;

function PlanTextField({ form, fieldName }) {
  const { t } = useTranslation();
  return (
    <BoundTextField
      autosave={form.textFields[fieldName]}
      schema={actionPlanFieldsSchema.shape[fieldName]}
      label={t(`terms.${fieldName}`)}
      placeholder={t(`plans.${fieldName}Placeholder`)}
      maxLength={MAX_LONG_TEXT_LENGTH}
      multiline
      isCompact
    />
  );
}

/** The editable cards of a plan. `form` comes from usePlanForm. */
export function PlanFields({ form, findingWithPlan: { plan, assignee, closurePhotos } }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const halfWidth = [layout.growInRow, { flexBasis: sizes.halfFieldWidth * fontScale }];
  const hasLongName = plan.responsible?.length > MAX_HALF_WIDTH_NAME_LENGTH;

  return (
    <>
      <Card>
        <SectionHeading title={t('plans.plan')} />
        <PlanTextField form={form} fieldName="rootCause" />
        <PlanTextField form={form} fieldName="correctiveAction" />
        <View style={styles.row}>
          <View style={[halfWidth, hasLongName && styles.fullWidth]}>
            <ResponsibleField form={form} assignee={assignee} />
          </View>
          <View style={halfWidth}>
            <DueDateField form={form} dueDate={plan.dueDate} />
          </View>
        </View>
      </Card>
      <Card>
        <SectionHeading title={t('plans.closure')} />
        <PlanTextField form={form} fieldName="closureNotes" />
        <PhotoFields
          title={t('plans.closurePhotos')}
          owner={form.photoOwner}
          photos={closurePhotos}
          picker={form.picker}
          isCompact
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  fullWidth: { flexBasis: '100%' },
});
