// A `selection` is `{ userId, timestamp, siteId, period }`. A `siteId` of null selects all sites.
import { sumField, sumFields } from '@rondalog/domain/collections.js';
import {
  AGE_BANDS,
  getElapsedRange,
  getPreviousRange,
  splitTrendRange,
} from '@rondalog/domain/dashboard/dateRanges.js';
import { mergeResponsiblePeople } from '@rondalog/domain/dashboard/responsiblePeople.js';
import { SEVERITIES } from '@rondalog/domain/findings.js';
import { getPeriodDates } from '@rondalog/domain/periods.js';
import { addDays } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';

import {
  listOverdueGroups,
  selectUnclosedFindings,
  sumDaysToClose,
} from '../database/dashboard/findings.js';
import {
  getLatestFailure,
  listFailedItems,
  sumAnswerCounts,
} from '../database/dashboard/inspections.js';
import { countSourceRows } from '../database/dashboard/sources.js';
import { getTeamTimeZone } from '../database/teams.js';
import { getItemTexts } from '../database/templates.js';
import { listUsers } from '../database/users.js';
import { countRounds } from './loadRounds.js';

const ANSWER_COUNT_FIELDS = [
  'inspectionCount',
  'itemCount',
  'answeredCount',
  'compliantCount',
  'noncompliantCount',
];
const MAX_FAILED_ITEMS = 10;
const DESCENDING_SEVERITIES = [...SEVERITIES].reverse();

/** Returns `selection` with the team's `timeZone` and `today`, and its `fromDate` and `toDate`. */
export async function loadScope(database, selection) {
  const timeZone = await getTeamTimeZone(database);
  const today = getDateInZone(selection.timestamp, timeZone);
  return { ...selection, timeZone, today, ...getPeriodDates(selection.period, today) };
}

async function loadScores(database, scope) {
  const sumRange = async (range) => ({
    range,
    ...(await sumAnswerCounts(database, { ...scope, ...range })),
  });
  const elapsedRange = getElapsedRange(scope, scope.today);
  const { unit, ranges } = splitTrendRange(elapsedRange);
  const points = await Promise.all(ranges.map(sumRange));
  // Only a phone whose clock was ahead has signed on the period's remaining days.
  const remainder = await sumRange({ fromDate: addDays(scope.today, 1), toDate: scope.toDate });
  return {
    current: sumFields([...points, remainder], ANSWER_COUNT_FIELDS),
    previous: await sumRange(getPreviousRange(elapsedRange)),
    unit,
    points,
  };
}

async function loadUnclosedCounts(database, scope, severity) {
  const bands = await Promise.all(
    AGE_BANDS.map(async (ageBand) => {
      const source = selectUnclosedFindings(scope, { severity, ageBand });
      return { ageBand, findingCount: await countSourceRows(database, source) };
    }),
  );
  return { bands, findingCount: sumField(bands, 'findingCount') };
}

function loadBySeverity(loadFigures) {
  return Promise.all(
    DESCENDING_SEVERITIES.map(async (severity) => ({ severity, ...(await loadFigures(severity)) })),
  );
}

/** An item's `text` is null if only the signed content of its `latestFailure` has it. */
async function loadFailedItems(database, scope) {
  const items = await listFailedItems(database, scope, MAX_FAILED_ITEMS);
  const itemIds = items.map((item) => item.itemId);
  const inspections = await Promise.all(itemIds.map((id) => getLatestFailure(database, scope, id)));
  const templateIds = inspections.map((inspection) => inspection.templateId);
  const textsByItemId = await getItemTexts(database, { templateIds, itemIds });
  return items.map((item, index) => ({
    ...item,
    text: textsByItemId.get(item.itemId) ?? null,
    latestFailure: inspections[index],
  }));
}

/** Returns every figure of the dashboard; docs/rules.md defines them. */
export async function loadDashboard(database, selection) {
  const scope = await loadScope(database, selection);
  return {
    scope,
    scores: await loadScores(database, scope),
    unclosed: await loadBySeverity((severity) => loadUnclosedCounts(database, scope, severity)),
    closed: await loadBySeverity((severity) => sumDaysToClose(database, scope, { severity })),
    overduePeople: mergeResponsiblePeople(
      await listOverdueGroups(database, scope),
      await listUsers(database),
    ),
    failedItems: await loadFailedItems(database, scope),
    roundCounts: await countRounds(database, scope),
  };
}
