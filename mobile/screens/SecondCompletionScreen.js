import { parseSecondCompletion } from '@rondalog/domain/history/secondCompletion.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedContentList } from '../components/inspection/SignedContentList.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';

/** What was signed on a phone whose completion reached the server after another's. */
export function SecondCompletionScreen({ route }) {
  const { signedContent } = route.params;
  const { t } = useTranslation();
  const { success, data } = useMemo(() => parseSecondCompletion(signedContent), [signedContent]);
  return (
    <Screen title={t('history.secondCompletionTitle')} subtitle={data?.reportNumber}>
      {success ? (
        <SignedContentList
          content={data}
          header={<Notice icon="copy-outline" message={t('history.secondCompletion')} />}
        />
      ) : (
        <EmptyState icon="alert-circle-outline" message={t('history.unreadableCompletion')} />
      )}
    </Screen>
  );
}
