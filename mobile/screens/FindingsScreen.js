import { useTranslation } from 'react-i18next';

import { FindingCard } from '../components/finding/FindingCard.js';
import { FirstSyncGate } from '../components/syncStatus/FirstSyncGate.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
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
    <Screen title={t('terms.findings')} headerAccessory={<SyncChip />}>
      <PagedList
        query={findings}
        renderItem={({ item: finding }) => (
          <FindingCard finding={finding} today={today} onPress={() => openFindingEditor(finding)} />
        )}
        emptyState={
          <FirstSyncGate>
            <EmptyState icon="shield-checkmark-outline" message={t('findings.empty')} />
          </FirstSyncGate>
        }
      />
    </Screen>
  );
}
