import { NO_REPRESENTATIVE } from '@rondalog/domain/representative.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { listProblemGroups } from '../../../mobile/database/problemGroups.js';
import { getRepresentative } from '../../../mobile/database/representatives.js';
import { loadReview } from '../../../mobile/operations/completeInspection.js';
import { deleteDraft } from '../../../mobile/operations/deleteDraft.js';
import { signAsRepresentative } from '../../../mobile/operations/representatives.js';
import { buildRepresentativeSignature } from '../../builders.js';
import { signDraft } from '../../scenarios.js';
import { startTeamDraft, syncPhones } from '../support/phones.js';

const SIGNATURE = buildRepresentativeSignature();

export function describeRepresentatives() {
  describe.each([
    ['completes', signDraft],
    ['deletes', deleteDraft],
  ])('when another phone %s the draft that a representative signed', (_, finishDraft) => {
    let phone;
    let draft;

    beforeEach(async ({ team }) => {
      phone = await team.addPhone(team.inspector);
      draft = await startTeamDraft(phone);
      const { content } = await loadReview(phone, { ...draft, language: 'en' });
      await signAsRepresentative(phone, { ...SIGNATURE, reviewedContent: content });
      await syncPhones(phone);
      const tablet = await team.addPhone(team.inspector);
      await finishDraft(tablet, draft);
      await syncPhones(tablet, phone);
    });

    test('tells the inspector whose signature was lost', async () => {
      const [{ changes }] = await listProblemGroups(phone.database, { limit: 1, offset: 0 });

      expect(changes).toMatchObject([
        { fieldName: 'representativeName', localValue: SIGNATURE.signerName },
      ]);
    });

    test('deletes the signature from the phone', async () => {
      expect(await getRepresentative(phone.database, draft.inspectionId)).toEqual(
        NO_REPRESENTATIVE,
      );
    });
  });
}
