import { useTranslation } from 'react-i18next';

import { SignedContentList } from '../components/inspection/SignedContentList.js';
import { Button } from '../components/ui/Button.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { StatusChip } from '../components/ui/StatusChip.js';
import { useSignedContent } from '../hooks/inspections.js';

export function CompletedInspectionScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const content = useSignedContent(inspectionId);
  if (!content.isSuccess) {
    return <PendingScreen title={t('inspections.completedTitle')} query={content} />;
  }
  return (
    <Screen
      title={t('inspections.completedTitle')}
      subtitle={content.data.reportNumber}
      headerAccessory={
        <StatusChip
          label={t('terms.inspectionStatus.completed')}
          icon="lock-closed"
          tone="success"
        />
      }
      footer={
        <Button
          icon="document-text-outline"
          label={t('report.title')}
          onPress={() => navigation.navigate('Report', { inspectionId })}
        />
      }
    >
      <SignedContentList content={content.data} />
    </Screen>
  );
}
