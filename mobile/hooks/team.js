import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { useSession } from '../context/SessionContext.js';
import { getTeam } from '../database/teams.js';
import { pickTeamLogo, updateTeam } from '../operations/team.js';
import { loadLogoFile } from '../sync/downloads.js';
import { useDownloadQuery } from './downloads.js';
import { useDatabaseQuery } from './queries.js';
import { useServerOperation } from './server.js';

/** `data` is null before the first pull. */
export function useTeam() {
  return useDatabaseQuery(['team'], getTeam);
}

/** `data` is the URI of the logo's file. */
export function useLogoFile(logo) {
  const session = useSession();
  const { getUri } = session.fileStorage;
  return useDownloadQuery(['logo', logo.id], async () => getUri(await loadLogoFile(session, logo)));
}

/** Takes the new name. The caller shows `error`. */
export function useRenameTeam() {
  return useServerOperation((session, name) => updateTeam(session, { name }), {
    onError: undefined,
  });
}

export function usePickLogo() {
  return useServerOperation(pickTeamLogo);
}

/** Asks first. */
export function useRemoveLogo() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useServerOperation(async (session) => {
    const isConfirmed = await requestConfirmation({
      title: t('branding.removeTitle'),
      message: t('branding.removeMessage'),
      confirmLabel: t('branding.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateTeam(session, { logoSha256: null });
    }
  });
}
