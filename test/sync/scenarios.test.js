// The app's sync code on SQLite against the server on PostgreSQL. The parts share a file, so the
// server starts once. Each test receives the `server` and a new `team` in its context.
import { beforeAll, beforeEach, describe } from 'vitest';

import { disposeTestServices } from '../fakes/cleanup.js';
import { describeEarlierFindings } from './scenarios/earlierFindings.js';
import { describeFieldCases } from './scenarios/fieldCases.js';
import { describeFindings } from './scenarios/findings.js';
import { describeInspections } from './scenarios/inspections.js';
import { describeMarkup } from './scenarios/markup.js';
import { describeNetwork } from './scenarios/network.js';
import { describeNotifications } from './scenarios/notifications.js';
import { describeRepresentatives } from './scenarios/representatives.js';
import { describeSessions } from './scenarios/sessions.js';
import { startRealServer } from './support/realServer.js';
import { createSyncTeam } from './support/team.js';

let server;

beforeAll(async () => {
  server = await startRealServer();
  return server.close;
});

beforeEach(async (context) => {
  context.server = server;
  context.team = await createSyncTeam(server);
  return disposeTestServices;
});

describe('inspections', describeInspections);
describe('findings', describeFindings);
describe('earlier findings', describeEarlierFindings);
describe('photo markup', describeMarkup);
describe('representatives', describeRepresentatives);
describe('network faults', describeNetwork);
describe('sessions', describeSessions);
describe('notifications', describeNotifications);
describe('field cases', describeFieldCases);
