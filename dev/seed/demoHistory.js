import { REPEAT_PERIOD_DAYS, RESOLVED_STATUSES } from '@rondalog/domain/findings.js';
import { DAY_MS, HOUR_MS } from '@rondalog/domain/units.js';

import { createEditLog, toTimestamp } from './editLog.js';
import { followUpFinding } from './followUps.js';
import { completeDraft, fillDraft } from './inspections.js';
import { createRandom } from './random.js';
import { saveSchedules } from './schedules.js';
import { DEMO_SITES } from './sites.js';

const RANDOM_SEED = 'demo';
const HISTORY_DAYS = 120;
const MISSED_ROUND_PERCENT = 7;
const NEW_HAZARD_PERCENT = 33;
const FIRST_START_HOUR = 7;
const START_WINDOW_MS = 5 * HOUR_MS;
const DRAFT_ANSWER_COUNT = 6;
// By Date's getUTCDay: a round that falls on a weekend is done on the Friday before it.
const DAYS_SINCE_WORKDAY = [2, 0, 0, 0, 0, 0, 1];

/** Saves the sites and zones, and returns each zone's round with the records that it refers to. */
function createRounds({ log, users, supervisor, templates, nowMs }) {
  const edit = { user: supervisor, timeMs: nowMs - (HISTORY_DAYS + 7) * DAY_MS };
  return DEMO_SITES.flatMap(({ name: siteName, zones }) => {
    const site = log.saveRecord('sites', { name: siteName, archived: false }, edit);
    return zones.map(({ name, round }) => ({
      ...round,
      site,
      zone: log.saveRecord('zones', { siteId: site.id, name, archived: false }, edit),
      template: templates.find((template) => template.name === round.templateName),
      inspector: users[round.userIndex],
    }));
  });
}

/** Returns the times at which a round was started, oldest first, until `lastDaysAgo` days ago. */
function listStartTimes({ random, nowMs }, { intervalDays }, lastDaysAgo) {
  const startTimes = [];
  for (let daysAgo = lastDaysAgo; daysAgo <= HISTORY_DAYS; daysAgo += intervalDays) {
    const date = new Date(nowMs - daysAgo * DAY_MS);
    const earliestMs =
      date.setUTCHours(FIRST_START_HOUR, 0, 0, 0) - DAYS_SINCE_WORKDAY[date.getUTCDay()] * DAY_MS;
    startTimes.unshift(earliestMs + random.getInteger(START_WINDOW_MS));
  }
  return startTimes
    .filter(() => random.getInteger(100) >= MISSED_ROUND_PERCENT)
    .filter((startMs) => startMs + HOUR_MS < nowMs);
}

/**
 * Returns the observation (see fillDraft) of `hazard` at `startMs`, after the zone's `findings`.
 * Returns null while its finding is done but not closed, because the hazard has just been removed.
 */
function observeHazard(hazard, findings, startMs) {
  const earlierFindings = findings
    .filter((finding) => finding.hazard === hazard)
    .map((finding) => ({
      ...finding,
      ...finding.statusChanges.findLast(({ timeMs }) => timeMs <= startMs),
    }));
  const stillOpenFinding = earlierFindings.find(
    ({ status }) => !RESOLVED_STATUSES.includes(status),
  );
  if (stillOpenFinding) {
    return { hazard, stillOpenFinding };
  }
  if (earlierFindings.some(({ status }) => status === 'done')) {
    return null;
  }
  const closed = earlierFindings.findLast(
    ({ status, timeMs }) => status === 'closed' && startMs - timeMs < REPEAT_PERIOD_DAYS * DAY_MS,
  );
  return { hazard, repeatOf: closed && { id: closed.id, closedAt: toTimestamp(closed.timeMs) } };
}

function runRounds(demo, round, startTimes) {
  const findings = [];
  for (const [roundIndex, startMs] of startTimes.entries()) {
    // Each hazard is certain in one round, so that all of them occur.
    const isFound = (hazardIndex) =>
      demo.random.getInteger(100) < NEW_HAZARD_PERCENT || hazardIndex === roundIndex;
    const observations = round.hazards
      .map((hazard) => observeHazard(hazard, findings, startMs))
      .filter((observation, hazardIndex) => isFound(hazardIndex) || observation?.stillOpenFinding)
      .filter(Boolean);
    const filledDraft = fillDraft(demo, round, { startMs, observations });
    completeDraft(demo, round, filledDraft);
    for (const finding of filledDraft.findings) {
      const statusChanges = followUpFinding(demo, { ...finding, reporter: round.inspector });
      findings.push({ ...finding, statusChanges });
    }
  }
}

/**
 * Returns the `entries` (see createEditLog) of the demo team's work until `nowMs`. The same arguments
 * give the same result. `users` starts with the supervisor, `templates` are the starter templates,
 * and `images` is the result of renderHazardPhotos.
 */
export function buildDemoHistory({ team, users, templates, images, nowMs }) {
  const random = createRandom(RANDOM_SEED);
  const log = createEditLog(createRandom(`${RANDOM_SEED}/ids`).createId);
  const demo = {
    team,
    users,
    supervisor: users[0],
    templates,
    images,
    nowMs,
    random,
    log,
    sequenceCounts: new Map(),
  };
  const rounds = createRounds(demo);
  // Each round's index staggers it, so that they fall on different days.
  rounds.forEach((round, index) => runRounds(demo, round, listStartTimes(demo, round, index + 1)));
  for (const round of [rounds[0], rounds.at(-1)]) {
    fillDraft(demo, round, { startMs: nowMs - HOUR_MS / 2, answerCount: DRAFT_ANSWER_COUNT });
  }
  saveSchedules(demo, rounds);
  return log.entries;
}
