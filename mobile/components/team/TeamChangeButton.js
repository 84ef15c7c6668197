import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../hooks/network.js';
import { Button } from '../ui/Button.js';
import { DisabledReason } from '../ui/DisabledReason.js';

/** A footer Button that is disabled, with the reason, while offline or given a `disabledReason`. */
export function TeamChangeButton({ disabledReason, ...buttonProps }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const reason = isConnected ? disabledReason : t('team.offline');
  return (
    <>
      <DisabledReason reason={reason} />
      <Button disabled={Boolean(reason)} {...buttonProps} />
    </>
  );
}
