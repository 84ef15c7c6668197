import { beforeEach, describe, expect, test } from 'vitest';

import { deleteUploads, queuePhotoUploads } from '../../../mobile/database/uploads.js';
import { loadFindingForm } from '../../../mobile/operations/findingDrafts.js';
import { saveFinding } from '../../../mobile/operations/findings.js';
import { removeMarkup } from '../../../mobile/operations/photoMarkup.js';
import { listCurrentPhotos } from '../../../mobile/operations/loadPhotos.js';
import { removePhoto } from '../../../mobile/operations/photos.js';
import { dropReply } from '../../fakes/network.js';
import { addPhotos, advanceFinding, markPhoto, signDraft } from '../../scenarios.js';
import { addTeamFinding, listProblems, readPhotoBytes, syncPhones } from '../support/phones.js';

const DISCARDED_MARKUP = { problemType: 'conflict', errorCode: 'markup_discarded' };

export function describeMarkup() {
  let inspectorPhone;
  let supervisorPhone;
  let target;
  let original;

  beforeEach(async ({ team }) => {
    inspectorPhone = await team.addPhone(team.inspector);
    target = await addTeamFinding(inspectorPhone);
    await addPhotos(inspectorPhone, target);
    await saveChanges(inspectorPhone);
    await syncPhones(inspectorPhone);
    supervisorPhone = await team.addPhone(team.supervisor);
    [original] = await listPhotos(inspectorPhone);
  });

  function listPhotos(phone) {
    return listCurrentPhotos(phone.database, target);
  }

  function saveChanges(phone) {
    return saveFinding(phone, { target, fields: {} });
  }

  async function markFindingPhoto(phone) {
    const copy = await markPhoto(phone, target);
    await saveChanges(phone);
    return copy;
  }

  async function removeFindingPhoto(phone) {
    await removePhoto(phone, { owner: target, photoId: original.id });
    await saveChanges(phone);
  }

  function closeFinding() {
    return advanceFinding(supervisorPhone, target, ['start', 'markDone', 'close']);
  }

  async function expectBothPhonesToShow(expectedPhotos) {
    await syncPhones(inspectorPhone, supervisorPhone);
    for (const phone of [inspectorPhone, supervisorPhone]) {
      expect(await listPhotos(phone)).toMatchObject(expectedPhotos.map(({ id }) => ({ id })));
    }
  }

  test('gives another phone the marked copy and its original', async () => {
    const copy = await markFindingPhoto(inspectorPhone);

    await syncPhones(inspectorPhone, supervisorPhone);

    const [photo] = await listPhotos(supervisorPhone);
    expect(await readPhotoBytes(supervisorPhone, photo)).toEqual(
      await readPhotoBytes(inspectorPhone, copy),
    );
    expect(await readPhotoBytes(supervisorPhone, photo.original)).toEqual(
      await readPhotoBytes(inspectorPhone, original),
    );
  });

  describe('when two phones mark one photo', () => {
    let laterCopy;

    beforeEach(async () => {
      laterCopy = await markFindingPhoto(supervisorPhone);
      await markFindingPhoto(inspectorPhone);
      await syncPhones(inspectorPhone, supervisorPhone);
    });

    test('shows the copy that arrived last', async () => {
      await expectBothPhonesToShow([laterCopy]);
    });

    test('removes both copies with the marks', async () => {
      await removeMarkup(supervisorPhone, { owner: target, photo: laterCopy });
      await saveChanges(supervisorPhone);

      await syncPhones(supervisorPhone);

      await expectBothPhonesToShow([original]);
    });
  });

  test('deletes a copy that the deleting phone did not know of', async () => {
    await markFindingPhoto(supervisorPhone);
    await removeFindingPhoto(inspectorPhone);

    await syncPhones(supervisorPhone, inspectorPhone);

    await expectBothPhonesToShow([]);
  });

  test('discards marks that arrive after the deletion, and tells their author', async () => {
    await markFindingPhoto(supervisorPhone);
    await removeFindingPhoto(inspectorPhone);

    await expectBothPhonesToShow([]);
    expect(await listProblems(supervisorPhone)).toMatchObject([DISCARDED_MARKUP]);
  });

  test('discards marks that arrive after the signature, and tells their author', async () => {
    await markFindingPhoto(supervisorPhone);
    await signDraft(inspectorPhone, target);

    await expectBothPhonesToShow([original]);
    expect(await listProblems(supervisorPhone)).toMatchObject([DISCARDED_MARKUP]);
  });

  describe('on a phone without the signed content', () => {
    async function signInspection() {
      await signDraft(inspectorPhone, target);
      await syncPhones(inspectorPhone, supervisorPhone);
    }

    test('refuses marks on a photo that was uploaded before its signature', async () => {
      await signInspection();

      await expect(markPhoto(supervisorPhone, target)).rejects.toMatchObject({
        code: 'photo_signed',
      });
    });

    test('refuses to remove a photo that was uploaded after its signature', async () => {
      await addPhotos(inspectorPhone, target);
      await saveChanges(inspectorPhone);
      const [, laterPhoto] = await listPhotos(inspectorPhone);
      await signInspection();

      const removal = removePhoto(supervisorPhone, { owner: target, photoId: laterPhoto.id });

      await expect(removal).rejects.toMatchObject({ code: 'photo_signed' });
    });

    test('offers to change only the photo that was added after the signature', async ({ team }) => {
      await signInspection();
      await addPhotos(inspectorPhone, target);
      await saveChanges(inspectorPhone);
      await syncPhones(inspectorPhone);

      const colleaguePhone = await team.addPhone(team.colleague);

      const { photos } = await loadFindingForm(
        colleaguePhone.database,
        colleaguePhone.userId,
        target,
      );
      expect(photos).toMatchObject([{ id: original.id, isSigned: true }, { isSigned: false }]);
    });
  });

  test('discards marks that arrive after the close, and tells their author', async () => {
    await markFindingPhoto(inspectorPhone);
    await closeFinding();

    await syncPhones(supervisorPhone);

    await expectBothPhonesToShow([original]);
    expect(await listProblems(inspectorPhone)).toMatchObject([DISCARDED_MARKUP]);
  });

  test("tells the author of discarded marks even if the upload's reply is lost", async () => {
    await markFindingPhoto(supervisorPhone);
    await signDraft(inspectorPhone, target);
    supervisorPhone.network.interceptNext('POST /photos', dropReply);

    await syncPhones(inspectorPhone, supervisorPhone);

    expect(await listProblems(supervisorPhone)).toMatchObject([DISCARDED_MARKUP]);
  });

  test('keeps marks on the finding if they arrive before a signature that lacks them', async () => {
    const copy = await markFindingPhoto(supervisorPhone);
    await signDraft(inspectorPhone, target);

    await syncPhones(supervisorPhone);

    await expectBothPhonesToShow([copy]);
  });

  test('keeps signed marks, which are uploaded after their completion', async () => {
    const copy = await markFindingPhoto(inspectorPhone);
    await signDraft(inspectorPhone, target);

    await expectBothPhonesToShow([copy]);
  });

  test("keeps the closer's marks, which are uploaded after the close", async () => {
    const copy = await markFindingPhoto(supervisorPhone);
    await closeFinding();

    await syncPhones(supervisorPhone);

    await expectBothPhonesToShow([copy]);
  });

  test.each([
    ['before', () => syncPhones(supervisorPhone, inspectorPhone, supervisorPhone)],
    ['after', () => syncPhones(inspectorPhone, supervisorPhone)],
  ])(
    'keeps the original of signed marks if its deletion arrives %s them',
    async (order, syncInOrder) => {
      await markFindingPhoto(inspectorPhone);
      await signDraft(inspectorPhone, target);
      await removeFindingPhoto(supervisorPhone);

      await syncInOrder();

      expect(await readPhotoBytes(supervisorPhone, original)).toEqual(
        await readPhotoBytes(inspectorPhone, original),
      );
    },
  );

  describe('when a copy arrives before its original', () => {
    let owner;
    let copy;

    beforeEach(async () => {
      owner = { ...target, ownerType: 'closure' };
      await addPhotos(inspectorPhone, owner);
      copy = await markPhoto(inspectorPhone, owner);
      await deleteUploads(inspectorPhone.database, [copy.original.id]);
      await syncPhones(inspectorPhone, supervisorPhone);
    });

    test('shows the copy', async () => {
      expect(await listCurrentPhotos(supervisorPhone.database, owner)).toMatchObject([
        { id: copy.id },
      ]);
    });

    test('does not remove the marks, which would leave no photo', async () => {
      await expect(removeMarkup(supervisorPhone, { owner, photo: copy })).rejects.toMatchObject({
        code: 'original_missing',
      });
    });

    test('still shows one photo once the original arrives', async () => {
      await queuePhotoUploads(inspectorPhone.database, [copy.original.id]);

      await syncPhones(inspectorPhone, supervisorPhone);

      expect(await listCurrentPhotos(supervisorPhone.database, owner)).toMatchObject([
        { id: copy.id, original: { sha256: copy.original.sha256 } },
      ]);
    });
  });
}
