// `view` replaces fields of the default: all sites and the last 30 days.
import { loadDashboard } from '../mobile/operations/loadDashboard.js';
import { loadDashboardList } from '../mobile/operations/loadDashboardList.js';

const PAGE_SIZE = 30;

function getSelection({ userId, clock }, view) {
  return { userId, timestamp: clock.getTimestamp(), siteId: null, period: 'last30Days', ...view };
}

export function readDashboard(context, view) {
  return loadDashboard(context.database, getSelection(context, view));
}

/** Returns the rows of every page of the list with `filter`. */
export async function readDashboardList(context, filter, view) {
  const request = { selection: getSelection(context, view), filter };
  const rows = [];
  for (let offset = 0; offset === rows.length; offset += PAGE_SIZE) {
    rows.push(
      ...(await loadDashboardList(context.database, request, { limit: PAGE_SIZE, offset })),
    );
  }
  return rows;
}
