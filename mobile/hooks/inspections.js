import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { useSession } from '../context/SessionContext.js';
import { listUnsignedPhotos } from '../database/finishedDrafts.js';
import { getOldestInspectionTime, listInspections } from '../database/inspections.js';
import { listSitesWithZones } from '../database/locations.js';
import { getSetting } from '../database/settings.js';
import { listActiveTemplates } from '../database/templates.js';
import { getVoid } from '../database/voids.js';
import { AppError } from '../errors.js';
import { completeInspection, loadReview } from '../operations/completeInspection.js';
import { deleteDraft } from '../operations/deleteDraft.js';
import { changeDraftZone, LAST_SITE_SETTING, startInspection } from '../operations/drafts.js';
import { loadHomeSummary } from '../operations/loadHomeSummary.js';
import { useTeamToday } from './clock.js';
import { assertDraftAvailable } from './drafts.js';
import { useOperation } from './mutations.js';
import { DATABASE_KEY, useDatabaseQuery, usePagedQuery } from './queries.js';

const SINGLE_ROW_PAGE = { limit: 1, offset: 0 };

/** See listInspections for `filter`. */
export function useInspections(filter) {
  return usePagedQuery(['inspections', filter], (database, page) =>
    listInspections(database, filter, page),
  );
}

export function useOldestInspectionTime() {
  return useDatabaseQuery(['oldestInspectionTime'], getOldestInspectionTime);
}

/** `data` is the result of loadHomeSummary. It reloads after the phone's and the team's midnight. */
export function useHomeSummary(today) {
  const { userId, clock } = useSession();
  return useDatabaseQuery(
    ['homeSummary', today, useTeamToday()],
    (database) => loadHomeSummary(database, { userId, timestamp: clock.getTimestamp() }),
    { placeholderData: keepPreviousData },
  );
}

/** `data` is `{ sites, templates, lastSiteId }`. */
export function useNewInspectionOptions() {
  return useDatabaseQuery(['newInspectionOptions'], async (database) => ({
    sites: await listSitesWithZones(database),
    templates: await listActiveTemplates(database),
    lastSiteId: await getSetting(database, LAST_SITE_SETTING),
  }));
}

/** `data` is the result of loadReview. */
export function useReview(inspectionId) {
  const session = useSession();
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: [DATABASE_KEY, 'review', inspectionId, language],
    async queryFn() {
      await assertDraftAvailable(session.database, inspectionId);
      return loadReview(session, { inspectionId, language });
    },
    enabled: useIsFocused(),
  });
}

/** `data` is the inspection's row of listInspections, with the `voidRecord` of getVoid. */
export function useCompletedInspection(inspectionId) {
  return useDatabaseQuery(['completedInspection', inspectionId], async (database) => {
    const filter = { id: inspectionId, status: 'completed' };
    const [inspection] = await listInspections(database, filter, SINGLE_ROW_PAGE);
    if (!inspection) {
      throw new AppError('inspection_missing', `No completed inspection has id ${inspectionId}`);
    }
    return { ...inspection, voidRecord: await getVoid(database, inspectionId) };
  });
}

/** `data` is the photos that one phone added to a draft while another was completing it. */
export function useUnsignedPhotos(inspectionId) {
  return useDatabaseQuery(['unsignedPhotos', inspectionId], (database) =>
    listUnsignedPhotos(database, inspectionId),
  );
}

export function useStartInspection() {
  return useOperation(startInspection);
}

export function useChangeDraftZone() {
  return useOperation(changeDraftZone);
}

/** `onSuccess` runs even if the user has left the screen meanwhile. */
export function useCompleteInspection({ onSuccess }) {
  return useOperation(completeInspection, { onSuccess });
}

/** Takes a row of useInspections, and asks first. */
export function useDeleteDraft() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useOperation(async (session, { id, zoneName, templateName, findingCount }) => {
    const isConfirmed = await requestConfirmation({
      title: t('inspections.deleteDraftTitle'),
      message: t('inspections.deleteDraftMessage', {
        zoneName: zoneName ?? templateName,
        count: findingCount,
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDraft(session, { inspectionId: id });
    }
  });
}
