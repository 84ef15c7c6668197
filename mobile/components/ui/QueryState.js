import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState.js';
import { LoadingState } from './LoadingState.js';

/** The placeholder for a `query`'s data: an error with Retry if it failed, otherwise a spinner. */
export function QueryState({ query }) {
  const { t } = useTranslation();
  if (query.isError) {
    return <ErrorState message={t('errors.loadFailed')} onRetry={query.refetch} />;
  }
  return <LoadingState />;
}
