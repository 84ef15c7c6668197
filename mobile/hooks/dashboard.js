// A `view` is `{ siteId, period }`.
import { keepPreviousData } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext.js';
import { loadDashboard } from '../operations/loadDashboard.js';
import { loadDashboardList } from '../operations/loadDashboardList.js';
import { useTeamToday } from './clock.js';
import { useDatabaseQuery, usePagedQuery } from './queries.js';

function useGetSelection(view) {
  const { userId, clock } = useSession();
  return () => ({ ...view, userId, timestamp: clock.getTimestamp() });
}

/** `data` is the result of loadDashboard. It reloads after the team's midnight. */
export function useDashboard(view) {
  const getSelection = useGetSelection(view);
  return useDatabaseQuery(
    ['dashboard', view, useTeamToday()],
    (database) => loadDashboard(database, getSelection()),
    { placeholderData: keepPreviousData },
  );
}

/** See loadDashboardList for `filter`. */
export function useDashboardList(view, filter) {
  const getSelection = useGetSelection(view);
  return usePagedQuery(['dashboardList', view, filter, useTeamToday()], (database, page) =>
    loadDashboardList(database, { selection: getSelection(), filter }, page),
  );
}
