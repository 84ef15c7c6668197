import { useTranslation } from 'react-i18next';

import { FindingCard } from '../components/finding/FindingCard.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PagedList } from '../components/ui/PagedList.js';
import { Screen } from '../components/ui/Screen.js';
import { useToday } from '../hooks/clock.js';
import { useTrackedFindings } from '../hooks/findings.js';
import { useOpenFindingEditor } from '../hooks/navigation.js';

export function FindingsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const findings = useTrackedFindings();
  const openFindingEditor = useOpenFindingEditor();

  return (
    <Screen title={t('terms.findings')}>
      <PagedList
        query={findings}
        renderItem={({ item: finding }) => (
          <FindingCard finding={finding} today={today} onPress={() => openFindingEditor(finding)} />
        )}
        emptyState={<EmptyState icon="shield-checkmark-outline" message={t('findings.empty')} />}
      />
    </Screen>
  );
}
