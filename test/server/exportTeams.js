import { createUser } from '../../server/src/users/userRecords.js';
import { createSiteFixture, pushRecords } from '../exports.js';
import { buildClosure, buildFindingRecord, buildPlanRecord } from '../records.js';
import { buildUser } from './builders.js';
import { createClient } from './client.js';

/** Returns the result of createSiteFixture for the supervisor of a new team in Europe/Madrid. */
export async function createSupervisorSiteFixture(server, siteOverrides) {
  const session = await server.createSession(await server.createSupervisor());
  return createSiteFixture(createClient(server.url, session), siteOverrides);
}

/** As createSupervisorSiteFixture, for a new inspector at a second site of the team of `client`. */
export async function createInspectorSiteFixture(server, { client }) {
  const inspector = await createUser(server.manager, buildUser({ teamId: client.user.teamId }));
  const session = await server.createSession(inspector);
  return createSiteFixture(createClient(server.url, session), { name: 'Plant South' });
}

export function toNoon(date) {
  return `${date}T12:00:00.000+01:00`;
}

/** Pushes and returns a finding, which is closed if there is a `closedDate`. Its times are at noon. */
export async function pushDatedFinding(
  { client, buildDraft },
  { reportedDate = '2027-01-07', closedDate, plan, ...overrides } = {},
) {
  const finding = buildFindingRecord(buildDraft(), {
    createdAt: toNoon(reportedDate),
    ...overrides,
  });
  const body = closedDate
    ? buildClosure({ finding, supervisor: client.user }, { closedAt: toNoon(closedDate) })
    : { findings: [finding], actionPlans: plan ? [buildPlanRecord(finding, plan)] : [] };
  await pushRecords(client, body);
  return finding;
}
