import { expect, onTestFinished, vi } from 'vitest';

// eslint-disable-next-line import/namespace -- The parser of this directory rejects decorators.
import { MailService } from '../../server/src/mail/mail.service.js';
// eslint-disable-next-line import/namespace -- As above.
import { SyncService } from '../../server/src/sync/sync.service.js';
import { createUser } from '../../server/src/users/userRecords.js';
import { buildDraftRecord, buildSiteRecord, buildZoneRecord } from '../records.js';
import { buildUser } from './builders.js';

/**
 * Creates a team with four users and a zone on the test `server`. Its `push(user, body)` needs no
 * session, so it also works after the clock has moved.
 */
export async function createNotifiedTeam(server, overrides) {
  const { team, supervisor, templates } = await server.createTeam(overrides);
  const addUser = (role, displayName) =>
    createUser(server.manager, buildUser({ teamId: team.id, role, displayName }));
  const inspector = await addUser('inspector', 'Luis Vega');
  const site = buildSiteRecord();
  const zone = buildZoneRecord(site);

  async function pushRecords(user, body) {
    const { reply } = await server.application.get(SyncService).pushChanges(user, body);
    expect(reply).toMatchObject({ refused: [], deferred: [] });
  }

  await pushRecords(supervisor, { sites: [site], zones: [zone] });
  return {
    supervisor,
    secondSupervisor: await addUser('supervisor', 'Marta Vidal'),
    inspector,
    colleague: await addUser('inspector', 'Omar Diaz'),
    site,
    zone,
    push: pushRecords,
    /** Returns a draft of `user` in the zone, of the team's first template. */
    buildDraft: (user = inspector) =>
      buildDraftRecord({ zone, inspector: user }, { templateId: templates[0].id }),
  };
}

/**
 * Makes the mail server refuse each message with a reply that quotes it, as a content filter can.
 * Returns the function that ends this.
 */
export function refuseMail({ application }) {
  const { transport } = application.get(MailService);
  const spy = vi.spyOn(transport, 'sendMail').mockImplementation(async ({ subject, text }) => {
    const response = `554 Refused: ${subject} ${text}`;
    const details = { response, responseCode: 554, command: 'DATA' };
    throw Object.assign(new Error(`Message failed: ${response}`), details);
  });
  const acceptMail = () => spy.mockRestore();
  onTestFinished(acceptMail);
  return acceptMail;
}
