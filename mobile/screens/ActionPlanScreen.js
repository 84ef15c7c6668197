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

function EditablePlan({ findingWithPlan, ...headerProps }) {
  const form = usePlanForm(findingWithPlan);
  return (
    <Screen
      {...headerProps}
      footer={<PlanFooter form={form} status={findingWithPlan.finding.status} />}
    >
      <FormScrollView>
        <PlanNotices findingWithPlan={findingWithPlan} />
        <FindingSummary findingWithPlan={findingWithPlan} />
        <PlanFields form={form} findingWithPlan={findingWithPlan} />
        <PlanLinks findingWithPlan={findingWithPlan} />
      </FormScrollView>
    </Screen>
  );
}

function LockedPlan({ findingWithPlan, ...headerProps }) {
  return (
    <Screen {...headerProps}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <PlanNotices findingWithPlan={findingWithPlan} />
        <FindingSummary findingWithPlan={findingWithPlan} />
        <PlanRecord findingWithPlan={findingWithPlan} />
        <PlanLinks findingWithPlan={findingWithPlan} />
      </ScrollView>
    </Screen>
  );
}

export function ActionPlanScreen({ route }) {
  const { findingId } = route.params;
  const { t } = useTranslation();
  const title = t('plans.title');
  const query = useActionPlan(findingId);
  const findingWithPlan = query.data;
  if (findingWithPlan === undefined) {
    return <PendingScreen title={title} query={query} />;
  }
  if (findingWithPlan === null) {
    return (
      <Screen title={title}>
        <EmptyState icon="trash-outline" message={t('plans.missing')} />
      </Screen>
    );
  }
  const Plan = canEditFinding(findingWithPlan.finding) ? EditablePlan : LockedPlan;
  const subtitle = joinParts(findingWithPlan.zone?.name, findingWithPlan.site?.name) || undefined;
  return (
    <Plan key={findingId} title={title} subtitle={subtitle} findingWithPlan={findingWithPlan} />
  );
}
