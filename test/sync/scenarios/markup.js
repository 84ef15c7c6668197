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
  let inspector;
  let supervisor;
  let target;
  let original;

  beforeEach(async ({ team }) => {
    inspector = await team.addPhone(team.inspector);
    target = await addTeamFinding(inspector);
    await addPhotos(inspector, target);
    await saveChanges(inspector);
    await syncPhones(inspector);
    supervisor = await team.addPhone(team.supervisor);
    [original] = await listPhotos(inspector);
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
    return advanceFinding(supervisor, target, ['start', 'markDone', 'close']);
  }

  async function expectBothPhonesToShow(expectedPhotos) {
    await syncPhones(inspector, supervisor);
    for (const phone of [inspector, supervisor]) {
      expect(await listPhotos(phone)).toMatchObject(expectedPhotos.map(({ id }) => ({ id })));
    }
  }

  test('gives another phone the marked copy and its original', async () => {
    const copy = await markFindingPhoto(inspector);

    await syncPhones(inspector, supervisor);

    const [photo] = await listPhotos(supervisor);
    expect(await readPhotoBytes(supervisor, photo)).toEqual(await readPhotoBytes(inspector, copy));
    expect(await readPhotoBytes(supervisor, photo.original)).toEqual(
      await readPhotoBytes(inspector, original),
    );
  });

  describe('when two phones mark one photo', () => {
    let laterCopy;

    beforeEach(async () => {
      laterCopy = await markFindingPhoto(supervisor);
      await markFindingPhoto(inspector);
      await syncPhones(inspector, supervisor);
    });

    test('shows the copy that arrived last', async () => {
      await expectBothPhonesToShow([laterCopy]);
    });

    test('removes both copies with the marks', async () => {
      await removeMarkup(supervisor, { owner: target, photo: laterCopy });
      await saveChanges(supervisor);

      await syncPhones(supervisor);

      await expectBothPhonesToShow([original]);
    });
  });

  test('deletes a copy that the deleting phone did not know of', async () => {
    await markFindingPhoto(supervisor);
    await removeFindingPhoto(inspector);

    await syncPhones(supervisor, inspector);

    await expectBothPhonesToShow([]);
  });

  test('discards marks that arrive after the deletion, and tells their author', async () => {
    await markFindingPhoto(supervisor);
    await removeFindingPhoto(inspector);

    await expectBothPhonesToShow([]);
    expect(await listProblems(supervisor)).toMatchObject([DISCARDED_MARKUP]);
  });

  test('discards marks that arrive after the signature, and tells their author', async () => {
    await markFindingPhoto(supervisor);
    await signDraft(inspector, target);

    await expectBothPhonesToShow([original]);
    expect(await listProblems(supervisor)).toMatchObject([DISCARDED_MARKUP]);
  });

  describe('on a phone without the signed content', () => {
    async function signInspection() {
      await signDraft(inspector, target);
      await syncPhones(inspector, supervisor);
    }

    test('refuses marks on a photo that was uploaded before its signature', async () => {
      await signInspection();

      await expect(markPhoto(supervisor, target)).rejects.toMatchObject({ code: 'photo_signed' });
    });

    test('refuses to remove a photo that was uploaded after its signature', async () => {
      await addPhotos(inspector, target);
      await saveChanges(inspector);
      const [, laterPhoto] = await listPhotos(inspector);
      await signInspection();

      const removal = removePhoto(supervisor, { owner: target, photoId: laterPhoto.id });

      await expect(removal).rejects.toMatchObject({ code: 'photo_signed' });
    });

    test('offers to change only the photo that was added after the signature', async ({ team }) => {
      await signInspection();
      await addPhotos(inspector, target);
      await saveChanges(inspector);
      await syncPhones(inspector);

      const colleague = await team.addPhone(team.colleague);

      const { photos } = await loadFindingForm(colleague.database, colleague.userId, target);
      expect(photos).toMatchObject([{ id: original.id, isSigned: true }, { isSigned: false }]);
    });
  });

  test('discards marks that arrive after the close, and tells their author', async () => {
    await markFindingPhoto(inspector);
    await closeFinding();

    await syncPhones(supervisor);

    await expectBothPhonesToShow([original]);
    expect(await listProblems(inspector)).toMatchObject([DISCARDED_MARKUP]);
  });

  test("tells the author of discarded marks even if the upload's reply is lost", async () => {
    await markFindingPhoto(supervisor);
    await signDraft(inspector, target);
    supervisor.network.interceptNext('POST /photos', dropReply);

    await syncPhones(inspector, supervisor);

    expect(await listProblems(supervisor)).toMatchObject([DISCARDED_MARKUP]);
  });

  test('keeps marks on the finding if they arrive before a signature that lacks them', async () => {
    const copy = await markFindingPhoto(supervisor);
    await signDraft(inspector, target);

    await syncPhones(supervisor);

    await expectBothPhonesToShow([copy]);
  });

  test('keeps signed marks, which are uploaded after their completion', async () => {
    const copy = await markFindingPhoto(inspector);
    await signDraft(inspector, target);

    await expectBothPhonesToShow([copy]);
  });

  test("keeps the closer's marks, which are uploaded after the close", async () => {
    const copy = await markFindingPhoto(supervisor);
    await closeFinding();

    await syncPhones(supervisor);

    await expectBothPhonesToShow([copy]);
  });

  test.each([
    ['before', () => syncPhones(supervisor, inspector, supervisor)],
    ['after', () => syncPhones(inspector, supervisor)],
  ])(
    'keeps the original of signed marks if its deletion arrives %s them',
    async (order, syncInOrder) => {
      await markFindingPhoto(inspector);
      await signDraft(inspector, target);
      await removeFindingPhoto(supervisor);

      await syncInOrder();

      expect(await readPhotoBytes(supervisor, original)).toEqual(
        await readPhotoBytes(inspector, original),
      );
    },
  );

  describe('when a copy arrives before its original', () => {
    let owner;
    let copy;

    beforeEach(async () => {
      owner = { ...target, ownerType: 'closure' };
      await addPhotos(inspector, owner);
      copy = await markPhoto(inspector, owner);
      await deleteUploads(inspector.database, [copy.original.id]);
      await syncPhones(inspector, supervisor);
    });

    test('shows the copy', async () => {
      expect(await listCurrentPhotos(supervisor.database, owner)).toMatchObject([{ id: copy.id }]);
    });

    test('does not remove the marks, which would leave no photo', async () => {
      await expect(removeMarkup(supervisor, { owner, photo: copy })).rejects.toMatchObject({
        code: 'original_missing',
      });
    });

    test('still shows one photo once the original arrives', async () => {
      await queuePhotoUploads(inspector.database, [copy.original.id]);

      await syncPhones(inspector, supervisor);

      expect(await listCurrentPhotos(supervisor.database, owner)).toMatchObject([
        { id: copy.id, original: { sha256: copy.original.sha256 } },
      ]);
    });
  });
}
