import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { formatError } from '../../format/errors.js';
import { useOpenDrawerScreen, useReplaceStackedScreens } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { UnsavedFindings } from '../finding/UnsavedFindings.js';
import { SyncChip } from '../syncStatus/SyncChip.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { PendingScreen } from '../ui/PendingScreen.js';
import { Screen } from '../ui/Screen.js';

const ICONS_BY_ERROR_CODE = {
  draft_completed: 'lock-closed-outline',
  draft_deleted: 'trash-outline',
  draft_incomplete: 'cloud-download-outline',
  inspection_missing: 'eye-off-outline',
};

/** Like PendingScreen for a `query` of one inspection; it also says what a pull has done to that. */
export function PendingInspectionScreen({ title, inspectionId, query }) {
  const { t } = useTranslation();
  const openDrawerScreen = useOpenDrawerScreen();
  const replaceStackedScreens = useReplaceStackedScreens();
  const errorCode = query.error?.code;
  if (!(errorCode in ICONS_BY_ERROR_CODE)) {
    return <PendingScreen title={title} query={query} />;
  }
  const footer =
    errorCode === 'draft_completed' ? (
      <Button
        label={t('inspections.viewCompleted')}
        onPress={() => replaceStackedScreens('CompletedInspection', { inspectionId })}
      />
    ) : (
      <Button label={t('inspections.goHome')} onPress={() => openDrawerScreen('Home')} />
    );

  return (
    <Screen title={title} headerAccessory={<SyncChip />} footer={footer}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <EmptyState icon={ICONS_BY_ERROR_CODE[errorCode]} message={formatError(t, query.error)} />
        <UnsavedFindings />
      </ScrollView>
    </Screen>
  );
}
