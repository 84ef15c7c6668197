import { isSupervisor } from '@rondalog/domain/permissions.js';
import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../hooks/network.js';
import { usePreferences, useUpdatePreferences } from '../../hooks/preferences.js';
import { SwitchRow } from '../form/SwitchRow.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { ServerQueryStatus } from './ServerQueryStatus.js';

/** Changes the field `name` of `preferences`, and shows the new value while it is being saved. */
function PreferenceSwitch({ preferences, name, label, hint }) {
  const isConnected = useIsConnected();
  const update = useUpdatePreferences();
  return (
    <SwitchRow
      label={label}
      hint={hint}
      value={update.isPending ? update.variables[name] : preferences[name]}
      disabled={!isConnected || update.isPending}
      onChange={(value) => update.mutate({ [name]: value })}
    />
  );
}

export function EmailSection({ user }) {
  const { t } = useTranslation();
  const query = usePreferences();
  const preferences = query.data;

  return (
    <>
      <SectionHeading title={t('notifications.title')} />
      <Card>
        {preferences && (
          <>
            {isSupervisor(user) && (
              <PreferenceSwitch
                preferences={preferences}
                name="criticalFindingEmail"
                label={t('notifications.criticalFinding.setting')}
                hint={t('notifications.criticalFinding.hint')}
              />
            )}
            <PreferenceSwitch
              preferences={preferences}
              name="assignmentEmail"
              label={t('notifications.assignment.setting')}
              hint={t('notifications.assignment.hint')}
            />
            <PreferenceSwitch
              preferences={preferences}
              name="digestEmail"
              label={t('notifications.digest.setting')}
              hint={t(`notifications.digest.hint.${user.role}`)}
            />
            <AppText variant="secondary">{t('notifications.explanation')}</AppText>
          </>
        )}
        <ServerQueryStatus
          query={query}
          offlineKey="notifications.offline"
          loadFailedKey="notifications.loadFailed"
        />
      </Card>
    </>
  );
}
