import { useTranslation } from 'react-i18next';

import { PendingInspectionScreen } from '../components/inspection/PendingInspectionScreen.js';
import { SignedContentList } from '../components/inspection/SignedContentList.js';
import { RepresentativePanel } from '../components/signature/RepresentativePanel.js';
import { AppText } from '../components/ui/AppText.js';
import { Card } from '../components/ui/Card.js';
import { LabeledValue } from '../components/ui/LabeledValue.js';
import { Screen } from '../components/ui/Screen.js';
import { joinParts } from '../format/text.js';
import { useReview } from '../hooks/inspections.js';

function DeclarationCard({ content, declaration: { signerName, role, statement } }) {
  const { t } = useTranslation();
  const subject = t('representative.subject', {
    zoneName: content.zone.name,
    siteName: content.site.name,
    inspectorName: content.inspector.displayName,
  });
  return (
    <Card tone="primary">
      <AppText variant="heading">{statement}</AppText>
      <AppText>{subject}</AppText>
      <LabeledValue label={t('representative.signingAs')} value={joinParts(signerName, role)} />
      <AppText variant="secondary">{t('representative.disclosure')}</AppText>
    </Card>
  );
}

/** The screen that the area's representative holds. Nothing on it edits the inspection. */
export function RepresentativeSignatureScreen({ navigation, route }) {
  const { inspectionId, signerName, role } = route.params;
  const { t } = useTranslation();
  const title = t('representative.signTitle');
  const review = useReview(inspectionId);
  if (!review.isSuccess) {
    return <PendingInspectionScreen title={title} inspectionId={inspectionId} query={review} />;
  }
  const { content } = review.data;
  const declaration = { signerName, role, statement: t('representative.statement') };
  const returnToReview = () => navigation.popTo('Review', { inspectionId });

  return (
    <Screen
      title={title}
      footer={
        <RepresentativePanel
          content={content}
          declaration={declaration}
          onSigned={returnToReview}
        />
      }
    >
      <SignedContentList
        content={content}
        header={<DeclarationCard content={content} declaration={declaration} />}
      />
    </Screen>
  );
}
