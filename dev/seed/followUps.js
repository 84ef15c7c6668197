import { addDays, getLocalDate } from '@rondalog/domain/time.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rondalog/domain/units.js';

import { toTimestamp } from './editLog.js';

const ALLOWED_DAYS_BY_SEVERITY = { low: 28, medium: 14, high: 7, critical: 3 };
const EXTENSION_DAYS = 7;
const RECENT_DAYS = 45;

const USUAL_STEPS = [startPlan, markDone, closeFinding];
// Findings take these sequences in turn. An old finding is closed; a recent one may be stalled.
const OLD_SEQUENCES = [
  USUAL_STEPS,
  [startPlan, extendDueDate, markDone, closeFinding],
  USUAL_STEPS,
  [startPlan, markDone, reopenFinding, markDone, closeFinding],
  USUAL_STEPS,
];
const RECENT_SEQUENCES = [[startPlan], USUAL_STEPS, [startPlan, markDone], [startPlan], []];

// Each step takes the `demo` context, a finding of fillDraft with its `reporter`, and its time.

function getDueDate({ createdAt, severity }) {
  return addDays(getLocalDate(createdAt), ALLOWED_DAYS_BY_SEVERITY[severity]);
}

function startPlan({ log }, finding, timeMs) {
  const { id, hazard, reporter } = finding;
  const plan = {
    id,
    findingId: id,
    rootCause: hazard.rootCause,
    correctiveAction: hazard.correctiveAction,
    responsible: hazard.contractor ?? reporter.displayName,
    responsibleUserId: hazard.contractor ? null : reporter.id,
    dueDate: getDueDate(finding),
  };
  log.saveRecord('actionPlans', plan, { user: reporter, timeMs: timeMs - MINUTE_MS });
  log.saveRecord('findings', { id, status: 'in_progress' }, { user: reporter, timeMs });
}

function extendDueDate({ log, supervisor }, finding, timeMs) {
  const dueDate = addDays(getDueDate(finding), EXTENSION_DAYS);
  log.saveRecord('actionPlans', { id: finding.id, dueDate }, { user: supervisor, timeMs });
}

function markDone({ log }, { id, reporter }, timeMs) {
  log.saveRecord('findings', { id, status: 'done' }, { user: reporter, timeMs });
}

function reopenFinding({ log, supervisor }, { id }, timeMs) {
  const edit = {
    user: supervisor,
    timeMs,
    reason: 'Only a temporary fix was in place when I checked.',
  };
  log.saveRecord('findings', { id, status: 'in_progress', reopenCount: 1 }, edit);
}

function closeFinding({ log, supervisor, images }, { id, hazard }, timeMs) {
  const edit = { user: supervisor, timeMs };
  const photo = { ownerType: 'closure', ownerId: id, ...images.get(hazard).closure };
  const closure = {
    closureNotes: hazard.closureNotes,
    closedBy: supervisor.id,
    closedAt: toTimestamp(timeMs),
  };
  log.savePhoto(photo, { ...edit, timeMs: timeMs - MINUTE_MS });
  log.saveRecord('actionPlans', { id, ...closure }, edit);
  log.saveRecord('findings', { id, status: 'closed' }, edit);
}

function takeNextSequence({ nowMs, sequenceCounts }, { severity, createdAt }) {
  if (severity === 'critical') {
    return USUAL_STEPS;
  }
  const isRecent = nowMs - Date.parse(createdAt) < RECENT_DAYS * DAY_MS;
  const sequences = isRecent ? RECENT_SEQUENCES : OLD_SEQUENCES;
  const usedCount = sequenceCounts.get(sequences) ?? 0;
  sequenceCounts.set(sequences, usedCount + 1);
  return sequences[usedCount % sequences.length];
}

/**
 * Logs what has happened to `finding` until `demo.nowMs`. Returns `{ timeMs, status }` for its
 * creation and for each step, oldest first.
 */
export function followUpFinding(demo, finding) {
  const steps = takeNextSequence(demo, finding);
  let timeMs = Date.parse(finding.createdAt);
  const statusChanges = [{ timeMs, status: finding.status }];
  for (const runStep of steps) {
    const maxDayCount = runStep === markDone ? ALLOWED_DAYS_BY_SEVERITY[finding.severity] : 2;
    timeMs += demo.random.getInteger(maxDayCount + 1) * DAY_MS + HOUR_MS;
    if (timeMs < demo.nowMs) {
      runStep(demo, finding, timeMs);
      const { status } = demo.log.entries.findings.get(finding.id).record;
      statusChanges.push({ timeMs, status });
    }
  }
  return statusChanges;
}
