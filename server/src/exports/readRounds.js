import { buildRoundRow } from '@rondalog/domain/exports/rows.js';
import { getEarlyDayCount } from '@rondalog/domain/schedules/calendar.js';
import { addDateRanges } from '@rondalog/domain/schedules/history.js';
import { getPauseReason } from '@rondalog/domain/schedules/pauses.js';
import { listRounds } from '@rondalog/domain/schedules/rounds.js';
import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';
import { addDays } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';

import { buildInstantSql, buildSelectList, TEAM_FILTER } from '../database/sql.js';
import { IS_NOT_VOIDED } from '../inspections/voids.js';
import { Schedule } from '../schedules/schedule.entities.js';

const SELECT_SCHEDULES = `
  SELECT ${buildSelectList(Schedule, FIELD_NAMES.schedules)} FROM schedules
  WHERE "teamId" = $1 AND "siteId" = coalesce($2, "siteId")
  ORDER BY "siteId", "zoneId", id`;

const SELECT_COMPLETIONS = `
  SELECT "completedAt" FROM inspections
  WHERE "zoneId" = $2 AND "templateId" = $3 AND ${buildInstantSql('completedAt')} BETWEEN $4 AND $5
    AND ${IS_NOT_VOIDED} AND ${TEAM_FILTER}`;

async function listCompletionDates({ manager, teamId, team, fromDate, exportedAt }, schedule) {
  // One more day covers the UTC offset.
  const earliestDate = addDays(fromDate, -getEarlyDayCount(schedule.interval) - 1);
  const rows = await manager.query(SELECT_COMPLETIONS, [
    teamId,
    schedule.zoneId,
    schedule.templateId,
    new Date(earliestDate),
    exportedAt,
  ]);
  // As on the phone, lastCompletedAt dates an inspection whose signer's clock was ahead.
  return [schedule.lastCompletedAt, ...rows.map((row) => row.completedAt)]
    .filter(Boolean)
    .map((timestamp) => getDateInZone(timestamp, team.timeZone))
    .sort();
}

/** Yields an array of rows for each schedule: its rounds that are due in the export's period. */
export async function* readRoundRows(context) {
  const { manager, teamId, siteId = null, fromDate, toDate, today } = context;
  const schedules = await manager.query(SELECT_SCHEDULES, [teamId, siteId]);
  for (const schedule of addDateRanges(schedules, context.team.timeZone)) {
    const completionDates = await listCompletionDates(context, schedule);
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
    yield rounds.map((round) => buildRoundRow(context, schedule, round));
  }
}
