// The limits are written as numbers, so that the check compares the server with docs/api.md.
import { buildTemplate } from '../../builders.js';
import { buildAuditEventRecord } from '../../records.js';
import { buildFields, buildPushRequest, buildTemplateExportRequest } from './requests.js';

/** Returns `{ name, limit, request }` for requests that fit in 5 MB but are far past a list's limit. */
export function listOversizedLists({ draft, finding }) {
  const event = buildAuditEventRecord('findings', finding, {
    fieldChanges: buildFields(490_000, 0),
  });
  const elements = Array(2_400_000).fill(0);
  return [
    { name: 'Millions of records', limit: 500, request: buildPushRequest('sites', elements) },
    {
      name: 'Millions of objects',
      limit: 500,
      request: buildPushRequest('sites', Array(1_600_000).fill({})),
    },
    { name: '490,000 event fields', limit: 100, request: buildPushRequest('auditEvents', [event]) },
    {
      name: 'Millions of items',
      limit: 1000,
      request: buildPushRequest('templates', [buildTemplate({ items: elements })]),
    },
    {
      name: 'Millions of exported items',
      limit: 1000,
      request: buildTemplateExportRequest({ items: elements }),
    },
    {
      name: 'Millions of item ids',
      limit: 1000,
      request: buildPushRequest('inspections', [{ ...draft, noncompliantItemIds: elements }]),
    },
  ];
}

/** Returns a push with as many invalid items as the limits allow. */
export function buildLargestInvalidPush() {
  const template = buildTemplate({ items: Array(1000).fill({}) });
  return buildPushRequest('templates', Array(500).fill(template));
}
