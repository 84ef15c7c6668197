import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { isLocationReferenced, listSitesWithZones } from '../database/locations.js';
import {
  createLocation,
  deleteLocation,
  renameLocation,
  setLocationArchived,
} from '../operations/locations.js';
import { useOperation } from './mutations.js';
import { useDatabaseQuery } from './queries.js';

export function useSites() {
  return useDatabaseQuery(['sites'], listSitesWithZones);
}

/** Renames the location if the input has an `id`, and otherwise creates it. The form shows errors. */
export function useSaveLocationName() {
  return useOperation(
    (session, input) =>
      input.id ? renameLocation(session, input) : createLocation(session, input),
    { onError: undefined },
  );
}

export function useRestoreLocation() {
  return useOperation((session, { entityType, location }) =>
    setLocationArchived(session, { entityType, id: location.id, archived: false }),
  );
}

/** Asks to delete a location, or offers to archive it if inspections or findings reference it. */
export function useRemoveLocation() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();

  return useOperation(async (session, { entityType, location }) => {
    const { id, name } = location;
    if (!(await isLocationReferenced(session.database, entityType, id))) {
      const isConfirmed = await requestConfirmation({
        title: t(`locations.${entityType}.deleteTitle`),
        message: t(`locations.${entityType}.deleteMessage`, { name }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteLocation(session, { entityType, id });
      }
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t(`locations.${entityType}.archiveTitle`),
      message: t('locations.archiveMessage', { name }),
      confirmLabel: t('locations.archive'),
    });
    if (isConfirmed) {
      await setLocationArchived(session, { entityType, id, archived: true });
    }
  });
}
