import * as fc from 'fast-check';
import { afterAll, afterEach, beforeAll, test, vi } from 'vitest';

import { disposeTestServices } from '../../fakes/cleanup.js';
import { startRealServer } from '../support/realServer.js';
import { historyArbitrary } from './history.js';
import { expectInvariants } from './invariants.js';
import { runHistory } from './runHistory.js';

const firstSeed = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const seedCount = Number(process.env.SIMULATION_SEED_COUNT ?? 50);
const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);

let server;
let emptyBackup;

beforeAll(async () => {
  server = await startRealServer();
  emptyBackup = await server.createBackup();
});

afterEach(async () => {
  vi.useRealTimers();
  disposeTestServices();
  await server.restoreBackup(emptyBackup);
});

afterAll(() => server?.close());

test.each(seeds)('history %i converges and loses nothing', async (seed) => {
  const [history] = fc.sample(historyArbitrary, { seed, numRuns: 1 });

  const simulation = await runHistory(server, history, seed);

  await expectInvariants(simulation, history);
});
