import { buildItems } from '../builders.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildCompletionRecord,
  buildDraftRecord,
  buildFindingRecord,
  buildPlanRecord,
} from '../records.js';

/**
 * Returns the push body of a new draft in `zone` with all its answers, its findings and their plans,
 * and an AuditEvent for each answer. `overrides` replace fields of the draft.
 */
export function buildDraftPush({ zone, inspector, itemCount, findingCount }, overrides) {
  const draft = buildDraftRecord(
    { zone, inspector },
    { items: buildItems([itemCount]), ...overrides },
  );
  const answers = draft.items.map((item) => buildAnswerRecord(draft, { item }));
  const findings = Array.from({ length: findingCount }, () => buildFindingRecord(draft));
  const fieldChanges = { value: { oldValue: null, newValue: 'compliant' } };
  return {
    inspections: [draft],
    answers,
    findings,
    actionPlans: findings.map((finding) => buildPlanRecord(finding)),
    auditEvents: answers.map((answer) =>
      buildAuditEventRecord('answers', answer, { parentId: draft.id, fieldChanges }),
    ),
  };
}

/** Returns a result of buildDraftPush with its draft signed, which embeds the answers. */
export function toCompletionPush({ inspections: [draft], answers, ...body }) {
  return { inspections: [buildCompletionRecord(draft, { findings: body.findings })], ...body };
}
