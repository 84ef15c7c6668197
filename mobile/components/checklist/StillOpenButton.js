import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button.js';

export function StillOpenButton({ finding: { description }, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <Button
      icon="link"
      label={t('earlier.stillOpen')}
      aria-label={t('earlier.stillOpenLabel', { description })}
      {...buttonProps}
    />
  );
}
