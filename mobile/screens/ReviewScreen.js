import { useTranslation } from 'react-i18next';

import { PendingInspectionScreen } from '../components/inspection/PendingInspectionScreen.js';
import { SignedContentList } from '../components/inspection/SignedContentList.js';
import { RepresentativeCard } from '../components/signature/RepresentativeCard.js';
import { SignaturePanel } from '../components/signature/SignaturePanel.js';
import { Screen } from '../components/ui/Screen.js';
import { joinParts } from '../format/text.js';
import { useReview } from '../hooks/inspections.js';
import { useOpenFindingEditor, useReplaceStackedScreens } from '../hooks/navigation.js';

export function ReviewScreen({ route }) {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const openFindingEditor = useOpenFindingEditor();
  const replaceStackedScreens = useReplaceStackedScreens();
  const review = useReview(inspectionId);
  if (!review.isSuccess) {
    return (
      <PendingInspectionScreen
        title={t('review.title')}
        inspectionId={inspectionId}
        query={review}
      />
    );
  }
  const { content, blockers, warnings, representative } = review.data;
  const hasRepresentativeCard = blockers.length === 0 || representative.status !== 'absent';
  const openReport = () => replaceStackedScreens('Report', { inspectionId });

  return (
    <Screen
      title={t('review.title')}
      subtitle={joinParts(content.zone.name, content.site.name)}
      footer={<SignaturePanel review={review.data} onCompleted={openReport} />}
    >
      <SignedContentList
        content={content}
        blockers={blockers}
        warnings={warnings}
        representativeCard={
          hasRepresentativeCard && (
            <RepresentativeCard
              inspectionId={inspectionId}
              representative={representative}
              blockerCount={blockers.length}
            />
          )
        }
        onEditFinding={(finding) => openFindingEditor({ ...finding, inspectionId })}
      />
    </Screen>
  );
}
