import { isSupervisor } from '@rondalog/domain/permissions.js';
import { addDays } from '@rondalog/domain/time.js';
import { Between } from 'typeorm';

import { findOverdueSummaries, findReadyToCloseSummaries } from './findingSummaries.js';
import { listMissedRounds } from './missedRounds.js';
import { Digest } from './notification.entities.js';

// A digest reports the rounds missed since the previous one, if that is no older than this.
const MAX_CATCH_UP_DAYS = 7;

const EMPTY_LIST = { records: [], totalCount: 0 };

/** Returns the date of the user's previous digest or, without a recent one, the day before `date`. */
async function findPreviousDate(manager, { teamId, userId, date }) {
  const yesterday = addDays(date, -1);
  const recentDates = Between(addDays(date, -MAX_CATCH_UP_DAYS), yesterday);
  const previous = await manager.findOne(Digest, {
    where: { teamId, userId, isProcessed: true, date: recentDates },
    order: { date: 'DESC' },
  });
  return previous?.date ?? yesterday;
}

/**
 * Returns the lists of the `digest` of `user`, each as `{ records, totalCount }`: the team's for a
 * supervisor, and otherwise their own.
 */
export async function loadDigestContent(manager, { user, team }, digest) {
  const scope = { manager, teamId: team.id };
  const filter = {
    userId: isSupervisor(user) ? null : user.id,
    sinceDate: await findPreviousDate(manager, digest),
    today: digest.date,
    timeZone: team.timeZone,
  };
  const missedRounds = await listMissedRounds(scope, filter);
  return {
    overdueFindings: await findOverdueSummaries(scope, filter),
    // Only a supervisor can close a finding.
    readyFindings: isSupervisor(user) ? await findReadyToCloseSummaries(scope) : EMPTY_LIST,
    missedRounds: { records: missedRounds, totalCount: missedRounds.length },
  };
}
