import http from 'node:http';

import supertest from 'supertest';

import {
  buildDraftRecord,
  buildFindingRecord,
  buildSiteRecord,
  buildZoneRecord,
} from '../records.js';

/** Returns functions that start a supertest request to `url` as the user of a session. */
export function createClient(url, { accessToken, user }) {
  // The global agent keeps connections alive, as a phone does.
  const send = (method, path) =>
    supertest(url)[method](path).agent(http.globalAgent).auth(accessToken, { type: 'bearer' });

  return {
    url,
    accessToken,
    user,
    send,
    push: (body) => send('post', '/sync').send(body),
    pull: (query = {}) => send('get', '/sync').query(query),
    upload: (path, fields, bytes) =>
      send('post', path).field(fields).attach('file', bytes, 'upload'),
    download: (path) => send('get', path).responseType('blob'),
  };
}

/** Pushes and returns a `site`, a `zone`, a `draft` and its `finding`. */
export async function pushDraft(client) {
  const site = buildSiteRecord();
  const zone = buildZoneRecord(site);
  const draft = buildDraftRecord({ zone, inspector: client.user });
  const finding = buildFindingRecord(draft);
  await client
    .push({ sites: [site], zones: [zone], inspections: [draft], findings: [finding] })
    .expect(200);
  return { site, zone, draft, finding };
}

/** Returns every page after the optional cursor `since`. */
export async function pullPages(client, since) {
  const pages = [];
  do {
    const response = await client.pull({ since: pages.at(-1)?.nextCursor ?? since }).expect(200);
    pages.push(response.body);
  } while (pages.at(-1).hasMore);
  return pages;
}
