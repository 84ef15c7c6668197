import { groupItemsBySection } from '@rondalog/domain/templates.js';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import { SignedItemCard } from '../checklist/SignedItemCard.js';
import { SignedFindingCard } from '../finding/SignedFindingCard.js';
import { StillOpenFindingCard } from '../finding/StillOpenFindingCard.js';
import { PlanButton } from '../plan/PlanButton.js';
import { RepresentativeSignatureCard } from '../signature/RepresentativeSignatureCard.js';
import { SignatureCard } from '../signature/SignatureCard.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { AnswerSummary } from './AnswerSummary.js';
import { InspectionFacts } from './InspectionFacts.js';
import { ReviewIssueCard } from './ReviewIssueCard.js';

function RowSeparator() {
  return <View style={styles.separator} />;
}

function SectionHeader({ title }) {
  if (!title) {
    return <RowSeparator />;
  }
  return (
    <View style={styles.sectionHeader}>
      <SectionHeading title={title} />
    </View>
  );
}

/**
 * Shows all of signed `content`: before signing, with its `blockers` and `warnings`, the element
 * `representativeCard` and `onEditFinding`, and afterwards with its signatures. `header` and `footer`
 * are optional elements above and below it.
 */
export function SignedContentList({
  content,
  blockers = [],
  warnings = [],
  representativeCard,
  header,
  footer,
  isVoided,
  onEditFinding,
}) {
  const { t } = useTranslation();
  const findItem = (finding) => content.items.find((item) => item.id === finding.itemId);
  const findStillOpenFinding = (item) =>
    content.stillOpenFindings.find((finding) => finding.itemId === item.id);
  const sections = [
    {
      key: 'blockers',
      title: t('review.blockers'),
      data: blockers,
      renderItem: ({ item: blocker }) => (
        <ReviewIssueCard inspectionId={content.inspectionId} issue={blocker} tone="danger" />
      ),
    },
    {
      key: 'representative',
      data: representativeCard ? [content] : [],
      renderItem: () => representativeCard,
    },
    {
      key: 'warnings',
      title: t('review.warnings'),
      data: warnings,
      renderItem: ({ item: warning }) => (
        <ReviewIssueCard inspectionId={content.inspectionId} issue={warning} tone="warning" />
      ),
    },
    {
      key: 'findings',
      title: t('terms.findings'),
      data: content.findings,
      renderItem: ({ item: finding }) => (
        <SignedFindingCard
          finding={finding}
          item={findItem(finding)}
          onEdit={onEditFinding && (() => onEditFinding(finding))}
        >
          {content.signature && <PlanButton findingId={finding.id} />}
        </SignedFindingCard>
      ),
    },
    {
      key: 'stillOpenFindings',
      title: t('earlier.stillOpenHeading'),
      data: content.stillOpenFindings,
      renderItem: ({ item: finding }) => (
        <StillOpenFindingCard finding={finding} item={findItem(finding)}>
          {content.signature && <PlanButton findingId={finding.id} />}
        </StillOpenFindingCard>
      ),
    },
    {
      key: 'facts',
      title: t('review.details'),
      data: [content],
      renderItem: () => <InspectionFacts content={content} isVoided={isVoided} />,
    },
    {
      key: 'signature',
      title: t('terms.signature'),
      data: content.signature ? [content.signature] : [],
      renderItem: () => <SignatureCard signature={content.signature} />,
    },
    {
      key: 'representativeSignature',
      data: content.representativeSignature ? [content.representativeSignature] : [],
      renderItem: ({ item: signature }) => <RepresentativeSignatureCard signature={signature} />,
    },
    ...groupItemsBySection(content.items).map(({ name, items }) => ({
      key: `section/${name}`,
      title: name,
      data: items,
      renderItem: ({ item }) => (
        <SignedItemCard item={item} stillOpenFinding={findStillOpenFinding(item)} />
      ),
    })),
  ];

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      ListHeaderComponent={
        <View style={layout.column}>
          {header}
          <AnswerSummary items={content.items} />
        </View>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
      ItemSeparatorComponent={RowSeparator}
      stickySectionHeadersEnabled={false}
      // `footer` can open a dialog with a text field.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
  separator: { height: spacing.sm },
});
