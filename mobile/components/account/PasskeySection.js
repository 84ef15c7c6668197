import { MAX_PASSKEYS_PER_USER } from '@rondalog/domain/passkeys.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext.js';
import { useIsConnected } from '../../hooks/network.js';
import { usePasskeys } from '../../hooks/passkeys.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { DisabledReason } from '../ui/DisabledReason.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { AddPasskeyModal } from './AddPasskeyModal.js';
import { PasskeyRow } from './PasskeyRow.js';
import { ServerQueryStatus } from './ServerQueryStatus.js';

/** A phone that cannot make passkeys still lists those of the user's other phones, to remove them. */
export function PasskeySection() {
  const { t } = useTranslation();
  const { isSupported } = useServices().passkeys;
  const isConnected = useIsConnected();
  const query = usePasskeys();
  const [isAdding, setIsAdding] = useState(false);
  const passkeys = query.data ?? [];
  const isAtLimit = passkeys.length >= MAX_PASSKEYS_PER_USER;

  if (!isSupported && passkeys.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('passkeys.title')} />
      <Card>
        <AppText variant="secondary">
          {isSupported ? t('passkeys.explanation') : t('passkeys.unsupported')}
        </AppText>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} disabled={!isConnected} />
        ))}
        <ServerQueryStatus
          query={query}
          offlineKey="passkeys.offline"
          loadFailedKey="passkeys.loadFailed"
        />
        {isSupported && (
          <>
            <DisabledReason reason={isAtLimit && t('errors.passkey_limit')} />
            <Button
              variant="outline"
              icon="add"
              label={t('passkeys.add')}
              disabled={!isConnected || isAtLimit}
              onPress={() => setIsAdding(true)}
            />
          </>
        )}
      </Card>
      {isAdding && <AddPasskeyModal onClose={() => setIsAdding(false)} />}
    </>
  );
}
