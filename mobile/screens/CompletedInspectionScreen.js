import { getReportNumber } from '@rondalog/domain/inspections.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InspectionLabels } from '../components/inspection/InspectionLabels.js';
import { InspectionLinks } from '../components/inspection/InspectionLinks.js';
import { PendingInspectionScreen } from '../components/inspection/PendingInspectionScreen.js';
import { SignedContentList } from '../components/inspection/SignedContentList.js';
import { VoidButton } from '../components/inspection/VoidButton.js';
import { VoidCard } from '../components/inspection/VoidCard.js';
import { VoidChip } from '../components/inspection/VoidChip.js';
import { PhotoGrid } from '../components/photo/PhotoGrid.js';
import { DownloadFailure } from '../components/syncStatus/DownloadFailure.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { AppText } from '../components/ui/AppText.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { Chip } from '../components/ui/Chip.js';
import { LoadingState } from '../components/ui/LoadingState.js';
import { Screen } from '../components/ui/Screen.js';
import { useSignedContent } from '../hooks/downloads.js';
import { useCompletedInspection, useUnsignedPhotos } from '../hooks/inspections.js';
import { layout } from '../styles/layout.js';

function UnsignedPhotos({ inspectionId }) {
  const { t } = useTranslation();
  const photos = useUnsignedPhotos(inspectionId).data ?? [];
  if (photos.length === 0) {
    return null;
  }
  return (
    <Card tone="warning">
      <AppText variant="heading">{t('photos.unsigned')}</AppText>
      <AppText variant="secondary">{t('photos.unsignedExplanation')}</AppText>
      <PhotoGrid photos={photos} isCompact />
    </Card>
  );
}

function InspectionStatus({ inspection }) {
  const { t } = useTranslation();
  const { voidRecord } = inspection;
  return (
    <>
      <View style={[layout.wrappingRow, layout.spaceBetween]}>
        {voidRecord ? (
          <VoidChip />
        ) : (
          <Chip label={t('terms.inspectionStatus.completed')} icon="lock-closed" tone="success" />
        )}
        <InspectionLabels inspection={inspection} />
      </View>
      {voidRecord && <VoidCard voidRecord={voidRecord} />}
    </>
  );
}

function SignedInspection({ inspection }) {
  const { t } = useTranslation();
  const content = useSignedContent(inspection);
  if (content.isError) {
    return (
      <DownloadFailure
        message={t('inspections.notDownloaded')}
        query={content}
        header={
          <>
            <InspectionStatus inspection={inspection} />
            <VoidButton inspection={inspection} />
          </>
        }
      />
    );
  }
  if (!content.isSuccess) {
    return <LoadingState />;
  }
  const header = (
    <>
      <InspectionStatus inspection={inspection} />
      <InspectionLinks content={content.data} />
      <UnsignedPhotos inspectionId={inspection.id} />
    </>
  );
  return (
    <SignedContentList
      content={content.data}
      header={header}
      footer={<VoidButton inspection={inspection} />}
      isVoided={inspection.isVoided}
    />
  );
}

export function CompletedInspectionScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const title = t('inspections.completedTitle');
  const inspection = useCompletedInspection(inspectionId);
  if (!inspection.isSuccess) {
    return <PendingInspectionScreen title={title} inspectionId={inspectionId} query={inspection} />;
  }
  return (
    <Screen
      title={inspection.data.zoneName ?? title}
      subtitle={getReportNumber(inspection.data)}
      headerAccessory={<SyncChip />}
      footer={
        <Button
          icon="document-text-outline"
          label={t('report.title')}
          onPress={() => navigation.navigate('Report', { inspectionId })}
        />
      }
    >
      <SignedInspection inspection={inspection.data} />
    </Screen>
  );
}
