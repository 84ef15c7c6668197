import { useTranslation } from 'react-i18next';

import { useRetryUploads } from '../../hooks/syncProblems.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

export function FailedUploadsNotice({ photoIds }) {
  const { t } = useTranslation();
  const retry = useRetryUploads();
  return (
    <Notice tone="danger" message={t('photos.failedUploads', { count: photoIds.length })}>
      <Button
        variant="text"
        tone="danger"
        label={t('common.retry')}
        onPress={() => retry.mutate(photoIds)}
      />
    </Notice>
  );
}
