import { useTranslation } from 'react-i18next';

import { SignedContentList } from '../components/inspection/SignedContentList.js';
import { SignaturePanel } from '../components/signature/SignaturePanel.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { joinParts } from '../format/text.js';
import { useReview } from '../hooks/inspections.js';
import { useOpenFindingEditor } from '../hooks/navigation.js';

export function ReviewScreen({ navigation, route }) {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const openFindingEditor = useOpenFindingEditor();
  const review = useReview(inspectionId);
  if (!review.isSuccess) {
    return <PendingScreen title={t('review.title')} query={review} />;
  }
  const { content, blockers } = review.data;

  /** Replaces the runner and this screen, so that Back from the report leaves the inspection. */
  function openReport() {
    const [mainRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [mainRoute, { name: 'Report', params: { inspectionId } }],
    });
  }

  return (
    <Screen
      title={t('review.title')}
      subtitle={joinParts(content.zone.name, content.site.name)}
      footer={
        <SignaturePanel content={content} blockerCount={blockers.length} onCompleted={openReport} />
      }
    >
      <SignedContentList
        content={content}
        blockers={blockers}
        onEditFinding={(finding) => openFindingEditor({ ...finding, inspectionId })}
      />
    </Screen>
  );
}
