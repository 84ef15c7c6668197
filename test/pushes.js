// Runs parsePush and decidePush on the fake API's store, with no HTTP and no sign-in.
import { pushChanges } from '../dev/fakeApi/sync.js';
import { createTeamStore, writeRecords } from '../dev/fakeApi/teamStore.js';
import { buildTeam, buildUser } from './builders.js';
import { buildDraftRecord, buildSiteRecord, buildZoneRecord } from './records.js';

const OUTCOMES = ['applied', 'conflicts', 'refused', 'deferred'];

/** Returns a team whose `store` holds three users, a `site`, a `zone` and the inspector's `draft`. */
export function createPushTeam() {
  const store = createTeamStore();
  const inspector = buildUser();
  const colleague = buildUser();
  const supervisor = buildUser({ role: 'supervisor' });
  const site = buildSiteRecord();
  const zone = buildZoneRecord(site);
  const draft = buildDraftRecord({ zone, inspector });
  const users = [inspector, colleague, supervisor];
  writeRecords(store, {
    teams: [buildTeam()],
    users,
    sites: [site],
    zones: [zone],
    inspections: [draft],
  });

  return {
    store,
    inspector,
    colleague,
    supervisor,
    site,
    zone,
    draft,
    /** Writes records with no decision, as an upload or a user change does. */
    saveRecords: (recordsByType) => writeRecords(store, recordsByType),
    /** Returns the reply, with its `statusCode`. */
    push(user, body) {
      const response = pushChanges({ store, user, body, switches: {} });
      return { ...response.body, statusCode: response.status };
    },
  };
}

/** Returns each entry of a push `reply` as text, such as 'applied' or 'refused 403 not_inspector'. */
export function listOutcomes(reply) {
  return OUTCOMES.flatMap((outcome) =>
    reply[outcome].map(({ statusCode, errorCode }) =>
      [outcome, statusCode, errorCode].filter(Boolean).join(' '),
    ),
  );
}

/** For test.each: both orders in which the server can receive two pushes. */
export const ARRIVAL_ORDERS = [
  ['in order', (pushes) => pushes],
  ['in reverse order', (pushes) => pushes.toReversed()],
];
