import { splitIntoChunks } from '@rondalog/domain/collections.js';
import { buildRoundRow } from '@rondalog/domain/exports/rows.js';
import { getEarlyDayCount } from '@rondalog/domain/schedules/calendar.js';
import { addDateRanges } from '@rondalog/domain/schedules/history.js';
import { getPauseReason } from '@rondalog/domain/schedules/pauses.js';
import { listRounds } from '@rondalog/domain/schedules/rounds.js';
import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';
import { addDays } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';

import { buildSelectList } from '../database/sql.js';
import { SELECT_COUNTED_COMPLETIONS } from '../schedules/lastCompletions.js';
import { Schedule } from '../schedules/schedule.entities.js';

// Other requests run between two batches.
const BATCH_SIZE = 25;

const SELECT_SCHEDULES = `
  SELECT ${buildSelectList(Schedule, FIELD_NAMES.schedules)} FROM schedules
  WHERE "teamId" = $1 AND "siteId" = coalesce($2, "siteId")
  ORDER BY "siteId", "zoneId", id`;

// For each zone in $2 and template in $3: the completions from its time in $4 until $5.
const SELECT_COMPLETIONS = `
  SELECT ARRAY(
    SELECT "countedAt" FROM (${SELECT_COUNTED_COMPLETIONS}) AS completions
    WHERE "countedTime" BETWEEN "earliestTime" AND $5
  ) AS timestamps
  FROM unnest($2::uuid[], $3::uuid[], $4::timestamptz[])
    WITH ORDINALITY AS schedules ("zoneId", "templateId", "earliestTime", position)
  ORDER BY position`;

/** Returns `{ timestamps }` for each of `schedules`, in their order. */
function readCompletions({ manager, teamId, fromDate, exportedAt }, schedules) {
  return manager.query(SELECT_COMPLETIONS, [
    teamId,
    schedules.map(({ zoneId }) => zoneId),
    schedules.map(({ templateId }) => templateId),
    // One more day covers the UTC offset.
    schedules.map(({ interval }) => new Date(addDays(fromDate, -getEarlyDayCount(interval) - 1))),
    exportedAt,
  ]);
}

function buildScheduleRows(context, schedule, completionTimestamps) {
  const { fromDate, toDate, today } = context;
  const completionDates = completionTimestamps
    .map((timestamp) => getDateInZone(timestamp, context.team.timeZone))
    .sort();
  const pauseReason = getPauseReason({
    site: context.sites.get(schedule.siteId),
    zone: context.zones.get(schedule.zoneId),
    template: context.templates.get(schedule.templateId),
    inspector: context.users.get(schedule.inspectorId),
  });
  const rounds = listRounds(
    { ...schedule, pauseReason },
    { completionDates, fromDate, toDate, today },
  );
  return rounds.map((round) => buildRoundRow(context, schedule, round));
}

/** Yields an array of rows for each schedule: its rounds that are due in the export's period. */
export async function* readRoundRows(context) {
  const { manager, teamId, siteId = null, team } = context;
  const schedules = await manager.query(SELECT_SCHEDULES, [teamId, siteId]);
  for (const batch of splitIntoChunks(addDateRanges(schedules, team.timeZone), BATCH_SIZE)) {
    const completions = await readCompletions(context, batch);
    for (const [index, schedule] of batch.entries()) {
      yield buildScheduleRows(context, schedule, completions[index].timestamps);
    }
  }
}
