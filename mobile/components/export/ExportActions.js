import { useTranslation } from 'react-i18next';

import { useShareExport } from '../../hooks/exports.js';
import { useIsConnected } from '../../hooks/network.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { DisabledReason } from '../ui/DisabledReason.js';

// A retry would give the same result.
const FINAL_ERROR_CODES = ['export_empty', 'export_too_large', 'not_found'];

/** The footer for each state of `exportJob`, a result of useExport. `onStart` starts a new one. */
export function ExportActions({ exportJob, onStart }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const share = useShareExport();
  const { data: result, error, variables: selection } = exportJob;

  if (exportJob.isPending) {
    return <Button variant="outline" label={t('common.cancel')} onPress={exportJob.cancelExport} />;
  }
  if (result) {
    return (
      <ButtonRow>
        <Button variant="outline" label={t('common.done')} onPress={exportJob.reset} />
        <Button
          icon="share-outline"
          label={t('report.share')}
          onPress={() => share.mutate(result)}
        />
      </ButtonRow>
    );
  }
  if (FINAL_ERROR_CODES.includes(error?.code)) {
    return <Button label={t('common.back')} onPress={exportJob.reset} />;
  }
  const isUnsentWork = error?.code === 'export_unsent_work';
  return (
    <>
      <DisabledReason reason={!isConnected && t('exports.offline')} />
      {error ? (
        <ButtonRow>
          <Button variant="outline" label={t('common.back')} onPress={exportJob.reset} />
          <Button
            label={isUnsentWork ? t('exports.exportAnyway') : t('common.retry')}
            disabled={!isConnected}
            onPress={() => exportJob.mutate({ ...selection, allowsUnsentWork: isUnsentWork })}
          />
        </ButtonRow>
      ) : (
        <Button
          icon="download-outline"
          label={t('exports.export')}
          disabled={!isConnected}
          onPress={onStart}
        />
      )}
    </>
  );
}
