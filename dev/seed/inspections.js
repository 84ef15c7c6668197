// `demo` is the context that buildDemoHistory creates. A `round` is that of a zone in DEMO_SITES,
// with its `site`, `zone`, `template` and `inspector` records.
import { getAnswerId } from '@rondalog/domain/answers.js';
import { buildStillOpenEvent } from '@rondalog/domain/audit.js';
import {
  addSignature,
  buildSignedContent,
  getCompletionFields,
  hashSignedContent,
  listStillOpenLinks,
} from '@rondalog/domain/signedContent.js';
import { MINUTE_MS } from '@rondalog/domain/units.js';

import { toTimestamp } from './editLog.js';
import { buildSignatureStrokes } from './signatures.js';

const MIN_ANSWER_MS = 25_000;
const NOT_APPLICABLE_PERCENT = 6;

function startDraft({ log }, { site, zone, template, inspector, equipmentId }, timeMs) {
  const fields = {
    type: template.type,
    siteId: site.id,
    zoneId: zone.id,
    templateId: template.id,
    templateName: template.name,
    templateVersion: template.version,
    inspectorId: inspector.id,
    status: 'draft',
    startedAt: toTimestamp(timeMs),
    equipmentId,
    remarks: '',
    items: template.items,
  };
  return log.saveRecord('inspections', fields, { user: inspector, timeMs });
}

/** Returns `item` with its `answer` and `photos`. It fails if there is an `observation`. */
function answerItem({ log, random, images }, { draft, item, observation }, edit) {
  const passingValue = random.getInteger(100) < NOT_APPLICABLE_PERCENT ? 'na' : 'compliant';
  const fields = {
    id: getAnswerId(draft.id, item.id),
    inspectionId: draft.id,
    itemId: item.id,
    itemTextSnapshot: item.text,
    value: observation ? 'noncompliant' : passingValue,
    comment: observation?.stillOpenFinding ? 'Unchanged since the last round.' : '',
    answeredAt: toTimestamp(edit.timeMs),
    stillOpenFindingId: observation?.stillOpenFinding?.id ?? null,
  };
  const answer = log.saveRecord('answers', fields, edit);
  const owner = { ownerType: 'answer', ownerId: answer.id, inspectionId: draft.id };
  const photos = observation?.stillOpenFinding
    ? [log.savePhoto({ ...owner, ...images.get(observation.hazard).answer }, edit)]
    : [];
  return { ...item, answer, photos };
}

/** Returns the new finding with its `photos`, `hazard` and `repeatOf`. */
function recordFinding({ log, images }, { draft, item, observation: { hazard, repeatOf } }, edit) {
  const fields = {
    inspectionId: draft.id,
    answerId: getAnswerId(draft.id, item.id),
    itemId: item.id,
    siteId: draft.siteId,
    zoneId: draft.zoneId,
    reporterId: edit.user.id,
    description: hazard.description,
    severity: hazard.severity,
    immediateAction: hazard.immediateAction,
    status: 'open',
    reopenCount: 0,
    createdAt: toTimestamp(edit.timeMs),
  };
  const finding = log.saveRecord('findings', fields, edit);
  const owner = { ownerType: 'finding', ownerId: finding.id };
  return {
    ...finding,
    hazard,
    repeatOf,
    photos: [log.savePhoto({ ...owner, ...images.get(hazard).finding }, edit)],
  };
}

/**
 * Starts a draft at `startMs` and answers its first `answerCount` items, or all of them.
 * `observations` are `{ hazard, stillOpenFinding }`, or `{ hazard, repeatOf }` for a new finding.
 * Returns `{ draft, items, findings, stillOpenFindings, endMs }`.
 */
export function fillDraft(demo, round, { startMs, observations = [], answerCount }) {
  const draft = startDraft(demo, round, startMs);
  const items = [];
  const findings = [];
  let timeMs = startMs;
  for (const item of draft.items.slice(0, answerCount)) {
    timeMs += MIN_ANSWER_MS + demo.random.getInteger(MINUTE_MS);
    const observation = observations.find(({ hazard }) => hazard.itemPattern.test(item.text));
    const subject = { draft, item, observation };
    items.push(answerItem(demo, subject, { user: round.inspector, timeMs }));
    if (observation && !observation.stillOpenFinding) {
      timeMs += 3 * MINUTE_MS;
      findings.push(recordFinding(demo, subject, { user: round.inspector, timeMs }));
    }
  }
  const stillOpenFindings = observations.flatMap(({ stillOpenFinding }) => stillOpenFinding ?? []);
  return { draft, items, findings, stillOpenFindings, endMs: timeMs };
}

/** Signs the result of fillDraft. */
export function completeDraft(
  { log, team },
  { site, zone, inspector },
  { draft, items, findings, stillOpenFindings, endMs },
) {
  const timeMs = endMs + 2 * MINUTE_MS;
  const { language, timeZone } = team;
  const content = addSignature(
    buildSignedContent({
      inspection: draft,
      team,
      site,
      zone,
      inspector,
      items,
      findings,
      stillOpenFindings,
      language,
    }),
    {
      signerName: inspector.displayName,
      strokes: buildSignatureStrokes(inspector.displayName),
      completedAt: toTimestamp(timeMs),
      timeZone,
    },
  );
  const signedContent = JSON.stringify(content);
  const fields = {
    id: draft.id,
    ...getCompletionFields(content),
    items: null,
    signedContent,
    contentHash: hashSignedContent(signedContent),
  };
  log.saveRecord('inspections', fields, { user: inspector, timeMs, action: 'complete' });
  items.forEach(({ answer }) => log.entries.answers.delete(answer.id));
  for (const link of listStillOpenLinks(content)) {
    log.entries.findings.get(link.findingId).record.lastSeenOpenAt = link.seenOpenAt;
    log.saveAuditEvent(buildStillOpenEvent(draft.id, link), inspector);
  }
}
