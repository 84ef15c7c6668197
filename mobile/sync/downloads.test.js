import { beforeEach, describe, expect, test, vi } from 'vitest';

import { replyWith } from '../../test/fakes/httpAdapter.js';
import { getAnswerOwner, signDraft } from '../../test/scenarios.js';
import { listRows } from '../../test/storedState.js';
import { createFakeServer } from '../../test/sync/support/fakeServer.js';
import {
  addAnswerPhoto,
  pullCompletions,
  readPhotoBytes,
  startTeamDraft,
  syncPhones,
} from '../../test/sync/support/phones.js';
import { createSyncTeam } from '../../test/sync/support/team.js';
import { loadPhotoFile, loadSignedContent } from './downloads.js';

let server;
let team;
let phone;
let tablet;
let draft;
let photo;

beforeEach(async () => {
  server = createFakeServer();
  team = await createSyncTeam(server);
  phone = await team.addPhone(team.supervisor);
  draft = await startTeamDraft(phone);
  photo = await addAnswerPhoto(phone, getAnswerOwner(draft));
  await syncPhones(phone);
  tablet = await team.addPhone(team.supervisor);
});

describe('loadSignedContent', () => {
  test('stores the content byte for byte', async () => {
    await signDraft(phone, draft);
    await syncPhones(phone, tablet);

    await loadSignedContent(tablet, draft.inspectionId);

    expect(await listRows(tablet, 'signedContents')).toEqual(
      await listRows(phone, 'signedContents'),
    );
  });

  test('needs no network the second time', async () => {
    const [inspectionId] = await pullCompletions(server, tablet, [{}]);
    await loadSignedContent(tablet, inspectionId);
    tablet.networkStatus.setConnected(false);

    expect(await loadSignedContent(tablet, inspectionId)).toMatchObject({ inspectionId });
  });

  test('stores no content that does not match contentHash', async () => {
    const [id] = await pullCompletions(server, tablet, [{}]);
    tablet.network.interceptNext(
      `GET /inspections/${id}/content`,
      replyWith(200, { signedContent: '{}' }),
    );

    await expect(loadSignedContent(tablet, id)).rejects.toThrow('does not match contentHash');

    expect(await listRows(tablet, 'signedContents')).toEqual([]);
  });

  test('throws app_outdated for a newer format', async () => {
    const [id] = await pullCompletions(server, tablet, [{ formatVersion: 99 }]);

    await expect(loadSignedContent(tablet, id)).rejects.toMatchObject({ code: 'app_outdated' });
  });
});

describe('loadPhotoFile', () => {
  test('downloads once for concurrent calls', async () => {
    await Promise.all([loadPhotoFile(tablet, photo.id), loadPhotoFile(tablet, photo.id)]);

    expect(tablet.network.listRoutes()).toEqual([`GET /photos/${photo.id}`]);
  });

  test('downloads an uploaded photo whose file is gone', async () => {
    await phone.fileStorage.deleteFile(photo.localUri);

    expect(await readPhotoBytes(phone, photo)).toEqual(photo.bytes);
  });

  test('keeps no truncated file', async () => {
    tablet.network.interceptNext(
      `GET /photos/${photo.id}`,
      replyWith(200, photo.bytes.subarray(0, 100)),
    );

    await expect(loadPhotoFile(tablet, photo.id)).rejects.toThrow('does not match sha256');

    expect(tablet.disk.listDocuments()).toEqual([]);
  });

  test('succeeds after an attempt on a full disk', async () => {
    vi.spyOn(tablet.fileStorage, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(loadPhotoFile(tablet, photo.id)).rejects.toThrow('ENOSPC');

    expect(await readPhotoBytes(tablet, photo)).toEqual(photo.bytes);
  });

  test('throws photo_not_uploaded for a photo that only another phone has', async () => {
    const { id } = await addAnswerPhoto(phone, getAnswerOwner(draft));

    await expect(loadPhotoFile(tablet, id)).rejects.toMatchObject({ code: 'photo_not_uploaded' });
  });
});
