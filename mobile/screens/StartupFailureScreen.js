import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorState } from '../components/ui/ErrorState.js';
import { useAuthentication } from '../context/SessionContext.js';
import { formatError } from '../format/errors.js';
import { layout } from '../styles/layout.js';

export function StartupFailureScreen() {
  const { t } = useTranslation();
  const { error, restoreSession } = useAuthentication();
  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <ErrorState
          message={t('errors.startupFailed')}
          explanation={formatError(t, error)}
          onRetry={restoreSession}
        />
      </ScrollView>
    </SafeAreaView>
  );
}
