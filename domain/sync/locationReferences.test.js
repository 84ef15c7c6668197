import { beforeEach, expect, test } from 'vitest';

import { ARRIVAL_ORDERS, createPushTeam } from '../../test/pushes.js';
import {
  buildDraftRecord,
  buildFindingRecord,
  buildSiteRecord,
  buildTombstone,
  buildZoneRecord,
} from '../../test/records.js';

const ARCHIVED = { archived: true, deletedAt: null };

let team;

beforeEach(() => {
  team = createPushTeam();
});

test.each(ARRIVAL_ORDERS)(
  'archives a site and zone that are inspected and deleted, %s',
  (description, orderPushes) => {
    const site = buildSiteRecord();
    const zone = buildZoneRecord(site);
    team.saveRecords({ sites: [site], zones: [zone] });

    orderPushes([
      { inspections: [buildDraftRecord({ zone, inspector: team.inspector })] },
      { sites: [buildTombstone(site)], zones: [buildTombstone(zone)] },
    ]).forEach((body) => team.push(team.inspector, body));

    expect(team.store.sites[site.id]).toMatchObject(ARCHIVED);
    expect(team.store.zones[zone.id]).toMatchObject(ARCHIVED);
  },
);

test('tells the sender of a deletion that the zone was archived, also on a retry', () => {
  const body = { zones: [buildTombstone(team.zone)] };

  const replies = [team.push(team.colleague, body), team.push(team.colleague, body)];

  const expectedReply = {
    conflicts: [{ errorCode: 'location_referenced' }],
    serverChanges: { zones: [ARCHIVED] },
  };
  expect(replies).toMatchObject([expectedReply, expectedReply]);
});

test('deletes a zone whose only draft is deleted in the same push', () => {
  const zone = buildTombstone(team.zone);

  team.push(team.inspector, { zones: [zone], inspections: [buildTombstone(team.draft)] });

  expect(team.store.zones[zone.id]).toMatchObject(zone);
});

test('archives a zone that only a finding references', () => {
  team.saveRecords({
    inspections: [buildTombstone(team.draft)],
    findings: [buildFindingRecord(team.draft)],
  });

  team.push(team.inspector, { zones: [buildTombstone(team.zone)] });

  expect(team.store.zones[team.zone.id]).toMatchObject(ARCHIVED);
});
