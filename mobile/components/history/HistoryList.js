import { getLocalDate, getUtcOffset } from '@rondalog/domain/time.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext.js';
import { formatDayHeading } from '../../format/dates.js';
import { usePullToRefresh } from '../../hooks/sync.js';
import { spacing } from '../../styles/theme.js';
import { EmptyState } from '../ui/EmptyState.js';
import { LoadingState } from '../ui/LoadingState.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { HistoryCard } from './HistoryCard.js';
import { HistoryNotice } from './HistoryNotice.js';

const HistoryRow = memo(function HistoryRow({ isFirstOfDay, ...cardProps }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, isFirstOfDay && styles.firstRowOfDay]}>
      {isFirstOfDay && <SectionHeading title={formatDayHeading(t, cardProps.entry.at)} />}
      <HistoryCard {...cardProps} />
    </View>
  );
});

function isFirstOfDay(entries, index) {
  return index === 0 || getLocalDate(entries[index].at) !== getLocalDate(entries[index - 1].at);
}

function EmptyHistory({ download }) {
  const { t } = useTranslation();
  if (download.isPending) {
    return <LoadingState />;
  }
  const message = download.isError ? t('history.notDownloaded') : t('history.empty');
  return <EmptyState icon="time-outline" message={message} />;
}

/** `history` is the result of loadHistory, and `download` the query that updates it. */
export function HistoryList({ subjectId, history: { entries, downloadedAt }, download }) {
  const { clock } = useServices();
  const refreshProps = usePullToRefresh();
  const utcOffset = getUtcOffset(clock.getTimestamp());
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry, index }) => (
        <HistoryRow
          entry={entry}
          subjectId={subjectId}
          utcOffset={utcOffset}
          isFirstOfDay={isFirstOfDay(entries, index)}
        />
      )}
      ListHeaderComponent={<HistoryNotice download={download} downloadedAt={downloadedAt} />}
      ListEmptyComponent={<EmptyHistory download={download} />}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md },
  row: { paddingTop: spacing.sm, gap: spacing.sm },
  firstRowOfDay: { paddingTop: spacing.md },
});
