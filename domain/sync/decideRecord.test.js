import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { buildTemplate } from '../../test/builders.js';
import { createPushTeam, listOutcomes } from '../../test/pushes.js';
import {
  buildSiteRecord,
  buildTombstone,
  buildZoneRecord,
  editRecord,
} from '../../test/records.js';

let team;

beforeEach(() => {
  team = createPushTeam();
});

describe('a site', () => {
  test('is replaced by a later edit from any member', () => {
    const reply = team.push(team.colleague, { sites: [editRecord(team.site, { name: 'Later' })] });

    expect(listOutcomes(reply)).toEqual(['applied']);
    expect(team.store.sites[team.site.id].name).toBe('Later');
  });

  test.each([
    ['an earlier edit', -1],
    ['an edit with the same updatedAt', 0],
  ])('wins against %s, whose sender gets the stored copy', (description, minuteCount) => {
    const site = editRecord(team.site, { name: 'Stale' }, minuteCount);

    const reply = team.push(team.inspector, { sites: [site] });

    expect(listOutcomes(reply)).toEqual(['conflicts outdated']);
    expect(reply.serverChanges.sites).toEqual([team.site]);
  });

  test('keeps an updatedAt that is in the future', () => {
    const updatedAt = '2099-01-01T00:00:00.000Z';

    team.push(team.inspector, { sites: [{ ...team.site, updatedAt }] });

    expect(team.store.sites[team.site.id].updatedAt).toBe(updatedAt);
  });

  test('that is repeated counts as applied and is not written again', () => {
    const { latestCursorMs } = team.store;

    const reply = team.push(team.inspector, { sites: [team.site] });

    expect(listOutcomes(reply)).toEqual(['applied']);
    expect(team.store.latestCursorMs).toBe(latestCursorMs);
  });

  test('that two phones delete is no conflict', () => {
    const site = buildSiteRecord();
    team.push(team.colleague, { sites: [buildTombstone(site, 2)] });

    const reply = team.push(team.inspector, { sites: [buildTombstone(site, 1)] });

    expect(listOutcomes(reply)).toEqual(['applied']);
  });
});

describe('a zone', () => {
  test('is deferred until its site arrives', () => {
    const zone = buildZoneRecord(buildSiteRecord());

    const reply = team.push(team.inspector, { zones: [zone] });

    expect(reply.deferred).toEqual([{ entityType: 'zones', id: zone.id }]);
    expect(team.store.zones[zone.id]).toBeUndefined();
  });

  test("takes its site's tombstone as present", () => {
    const site = buildTombstone(buildSiteRecord());

    const reply = team.push(team.inspector, { zones: [buildZoneRecord(site)], sites: [site] });

    expect(listOutcomes(reply)).toEqual(['applied', 'applied']);
  });

  test('cannot move to another site', () => {
    const zone = editRecord(team.zone, { siteId: randomUUID() });

    const reply = team.push(team.inspector, { zones: [zone] });

    expect(listOutcomes(reply)).toEqual(['refused 400 invalid_record']);
  });
});

describe('a template', () => {
  test.each([
    ['supervisor', 'applied'],
    ['inspector', 'refused 403 supervisor_required'],
  ])('from the %s is %s', (sender, expectedOutcome) => {
    const reply = team.push(team[sender], { templates: [buildTemplate()] });

    expect(listOutcomes(reply)).toEqual([expectedOutcome]);
  });

  test('that an inspector resends unchanged counts as applied', () => {
    const templates = [buildTemplate()];
    team.push(team.supervisor, { templates });

    expect(listOutcomes(team.push(team.inspector, { templates }))).toEqual(['applied']);
  });
});
