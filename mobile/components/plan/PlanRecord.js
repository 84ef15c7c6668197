import { useTranslation } from 'react-i18next';

import { formatFullDate } from '../../format/dates.js';
import { PhotoGrid } from '../photo/PhotoGrid.js';
import { Card } from '../ui/Card.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { SectionHeading } from '../ui/SectionHeading.js';

function PlanValue({ fieldName, value }) {
  const { t } = useTranslation();
  return <LabeledValue label={t(`terms.${fieldName}`)} value={value || t('plans.notEntered')} />;
}

/** The read-only cards of a closed or deleted finding's plan. */
export function PlanRecord({ findingWithPlan: { plan, closurePhotos } }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <SectionHeading title={t('plans.plan')} />
        <PlanValue fieldName="rootCause" value={plan.rootCause} />
        <PlanValue fieldName="correctiveAction" value={plan.correctiveAction} />
        <PlanValue fieldName="responsible" value={plan.responsible} />
        <PlanValue fieldName="dueDate" value={plan.dueDate && formatFullDate(t, plan.dueDate)} />
      </Card>
      <Card>
        <SectionHeading title={t('plans.closure')} />
        <PlanValue fieldName="closureNotes" value={plan.closureNotes} />
        <PhotoGrid photos={closurePhotos} isCompact />
      </Card>
    </>
  );
}
