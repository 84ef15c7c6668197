import { useTranslation } from 'react-i18next';

import { formatError } from '../../format/errors.js';
import { formatImportRefusal } from '../../format/import.js';
import { useCloseScreen } from '../../hooks/navigation.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ErrorState } from '../ui/ErrorState.js';
import { LoadingState } from '../ui/LoadingState.js';

/** The preview's placeholder while the `query` of useImportSheets has no data. */
export function SheetStatus({ source, query }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  if (!query.isError) {
    return <LoadingState />;
  }
  const refusal = formatImportRefusal(t, query.error);
  if (!refusal) {
    return (
      <ErrorState
        message={formatError(t, query.error)}
        explanation={source.file && t('import.file.pasteInstead')}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" message={refusal}>
      <Button
        label={source.file ? t('import.file.chooseAnother') : t('import.paste.edit')}
        onPress={closeScreen}
      />
    </EmptyState>
  );
}
