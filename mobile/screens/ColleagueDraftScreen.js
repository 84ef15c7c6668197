import { useTranslation } from 'react-i18next';

import { HistoryButton } from '../components/history/HistoryButton.js';
import { PendingInspectionScreen } from '../components/inspection/PendingInspectionScreen.js';
import { SignedContentList } from '../components/inspection/SignedContentList.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { useReview } from '../hooks/inspections.js';

/** A supervisor's read-only view of another user's draft. */
export function ColleagueDraftScreen({ route }) {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const title = t('terms.inspectionStatus.draft');
  const review = useReview(inspectionId);
  if (!review.isSuccess) {
    return <PendingInspectionScreen title={title} inspectionId={inspectionId} query={review} />;
  }
  const { content } = review.data;
  const message = t('inspections.readOnlyDraft', { name: content.inspector.displayName });

  return (
    <Screen title={title} subtitle={content.zone.name} headerAccessory={<SyncChip />}>
      <SignedContentList
        content={content}
        header={
          <>
            <Notice tone="primary" icon="eye" message={message} />
            <HistoryButton entityType="inspections" entityId={inspectionId} />
          </>
        }
      />
    </Screen>
  );
}
