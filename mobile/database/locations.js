// A location is a site or a zone. Its `entityType`, 'sites' or 'zones', is also its table name.
import { toSearchText } from '@rondalog/domain/text.js';

import { upsertRows } from './rows.js';

const REFERENCE_COLUMNS = { sites: 'siteId', zones: 'zoneId' };

function toLocation(row) {
  return { ...row, archived: row.archived === 1 };
}

function toRow(location) {
  return { ...location, searchText: toSearchText(location.name) };
}

export async function getLocation(database, entityType, id) {
  const row = await database.queryOne(`SELECT * FROM ${entityType} WHERE id = ?`, [id]);
  return row && toLocation(row);
}

/** Returns all sites or all zones by name, archived ones last. */
export async function listLocations(database, entityType) {
  const rows = await database.queryAll(
    `SELECT * FROM ${entityType} WHERE deletedAt IS NULL ORDER BY archived, searchText`,
  );
  return rows.map(toLocation);
}

export async function hasActiveSites(database) {
  const row = await database.queryOne(
    'SELECT id FROM sites WHERE deletedAt IS NULL AND NOT archived LIMIT 1',
  );
  return row !== null;
}

export async function listSiteZones(database, siteId) {
  const rows = await database.queryAll(
    'SELECT * FROM zones WHERE siteId = ? AND deletedAt IS NULL ORDER BY searchText',
    [siteId],
  );
  return rows.map(toLocation);
}

/** Returns the sites in the order of listLocations, each with its `zones`. */
export async function listSitesWithZones(database) {
  const sites = await listLocations(database, 'sites');
  const sitesById = new Map(sites.map((site) => [site.id, { ...site, zones: [] }]));
  for (const zone of await listLocations(database, 'zones')) {
    sitesById.get(zone.siteId)?.zones.push(zone);
  }
  return Array.from(sitesById.values());
}

/** Returns true if an inspection or a finding references the location. */
export async function isLocationReferenced(database, entityType, id) {
  const condition = `${REFERENCE_COLUMNS[entityType]} = ? AND deletedAt IS NULL`;
  const row = await database.queryOne(
    `SELECT EXISTS (SELECT 1 FROM inspections WHERE ${condition})
         OR EXISTS (SELECT 1 FROM findings WHERE ${condition}) AS isReferenced`,
    [id, id],
  );
  return row.isReferenced === 1;
}

export function upsertSites(database, sites) {
  return upsertRows(database, 'sites', sites.map(toRow));
}

export function upsertZones(database, zones) {
  return upsertRows(database, 'zones', zones.map(toRow));
}

/** Returns true if the record is a location that an unsent record needs. */
export async function hasUnsentDependents(database, entityType, id) {
  if (!(entityType in REFERENCE_COLUMNS)) {
    return false;
  }
  const condition = `${REFERENCE_COLUMNS[entityType]} = ? AND syncState != 'synced'`;
  const row = await database.queryOne(
    `SELECT EXISTS (SELECT 1 FROM inspections WHERE ${condition})
         OR EXISTS (SELECT 1 FROM findings WHERE ${condition})
         OR EXISTS (SELECT 1 FROM schedules WHERE ${condition})
         OR EXISTS (SELECT 1 FROM zones WHERE siteId = ? AND syncState != 'synced') AS hasDependents`,
    [id, id, id, id],
  );
  return row.hasDependents === 1;
}
