import { canEditFinding } from '@rondalog/domain/permissions.js';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { FormScrollView } from '../components/form/FormScrollView.js';
import { FindingSummary } from '../components/plan/FindingSummary.js';
import { PlanFields } from '../components/plan/PlanFields.js';
import { PlanFooter } from '../components/plan/PlanFooter.js';
import { PlanLinks } from '../components/plan/PlanLinks.js';
import { PlanNotices } from '../components/plan/PlanNotices.js';
import { PlanRecord } from '../components/plan/PlanRecord.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { joinParts } from '../format/text.js';
import { useActionPlan, usePlanForm } from '../hooks/actionPlans.js';
import { layout } from '../styles/layout.js';

function EditablePlan({ details, ...headerProps }) {
  const form = usePlanForm(details);
  return (
    <Screen {...headerProps} footer={<PlanFooter form={form} status={details.finding.status} />}>
      <FormScrollView>
        <PlanNotices details={details} />
        <FindingSummary details={details} />
        <PlanFields form={form} details={details} />
        <PlanLinks details={details} />
      </FormScrollView>
    </Screen>
  );
}

function LockedPlan({ details, ...headerProps }) {
  return (
    <Screen {...headerProps}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <PlanNotices details={details} />
        <FindingSummary details={details} />
        <PlanRecord details={details} />
        <PlanLinks details={details} />
      </ScrollView>
    </Screen>
  );
}

export function ActionPlanScreen({ route }) {
  const { findingId } = route.params;
  const { t } = useTranslation();
  const title = t('plans.title');
  const query = useActionPlan(findingId);
  const details = query.data;
  if (details === undefined) {
    return <PendingScreen title={title} query={query} />;
  }
  if (details === null) {
    return (
      <Screen title={title}>
        <EmptyState icon="trash-outline" message={t('plans.missing')} />
      </Screen>
    );
  }
  const Plan = canEditFinding(details.finding) ? EditablePlan : LockedPlan;
  const subtitle = joinParts(details.zone?.name, details.site?.name) || undefined;
  return <Plan key={findingId} title={title} subtitle={subtitle} details={details} />;
}
