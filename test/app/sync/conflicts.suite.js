import { screen } from '@testing-library/react-native';

import { saveActionPlanFields } from '../../../mobile/operations/actionPlans.js';
import { deleteDraft } from '../../../mobile/operations/deleteDraft.js';
import { deleteFindings } from '../../../mobile/operations/findings.js';
import { deleteLocation } from '../../../mobile/operations/locations.js';
import { buildItems } from '../../builders.js';
import { getBodyText } from '../../report/html.js';
import {
  addFinding,
  addPhotos,
  addSiteWithZone,
  advanceFinding,
  answerItems,
  getAnswerOwner,
  signDraft,
  startDraft,
} from '../../scenarios.js';
import { pressButton } from '../support/actions.js';
import { shareReport } from '../support/files.js';
import { launchAndReviewProblems, launchReport } from '../support/launch.js';
import { createPhoneWithDraft, launchApp, setConnected } from '../support/phone.js';
import {
  getButton,
  getTitle,
  listTexts,
  listThumbnailUris,
  queryButton,
} from '../support/queries.js';
import {
  addColleaguePhone,
  addSecondPhone,
  getProblemCard,
  listComparedValues,
  listProblemLabels,
  openSyncScreen,
  syncPhones,
} from '../support/sync.js';

describe('a conflict', () => {
  let phone;
  let draft;
  let secondPhone;

  beforeEach(async () => {
    phone = await createPhoneWithDraft({ items: buildItems([5]) });
    draft = phone.draft;
    await syncPhones(phone);
    secondPhone = await addSecondPhone(phone);
    secondPhone.services.clock.setTime('2027-01-07T09:02:00.000+01:00');
  });

  async function signOnSecondPhone() {
    await answerItems(secondPhone.context, draft);
    await signDraft(secondPhone.context, draft, { signerName: 'First Signer' });
    await syncPhones(secondPhone);
  }

  describe('on five answers', () => {
    beforeEach(async () => {
      await answerItems(phone.context, draft, Array(5).fill('na'));
      await answerItems(secondPhone.context, draft);
      await syncPhones(secondPhone);
      await launchAndReviewProblems(phone);
    });

    test('reads as one entry, which shows three of them until Show more', async () => {
      expect(listProblemLabels()).toEqual(['Changed elsewhere: Boiler Room · Plant North']);
      expect(listTexts(/^Item \d$/)).toHaveLength(3);

      await pressButton('Show more (2)');

      expect(listComparedValues()).toEqual(Array(5).fill(['Yours: N/A', 'Kept: Compliant']).flat());
    });

    test('is dismissed as one', async () => {
      await pressButton('Dismiss');
      await pressButton('Dismiss');

      expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    });
  });

  test('with a completion shows only the answers that differ from the signed ones', async () => {
    await answerItems(phone.context, draft, ['compliant', 'noncompliant']);
    await signOnSecondPhone();

    await launchAndReviewProblems(phone);

    expect(listComparedValues()).toEqual(['Yours: Non-compliant', 'Kept: Compliant']);
  });

  test('with a completion leaves this phone’s photo on the inspection', async () => {
    await addPhotos(phone.context, getAnswerOwner(draft));
    await signOnSecondPhone();
    await launchApp(phone);

    await pressButton(/^Signed /);

    expect(screen.getByText('Photos that are not in the report')).toBeOnTheScreen();
    expect(listThumbnailUris()).toHaveLength(1);
  });

  test('with a deletion shows the answers and photos, and the draft stays deleted', async () => {
    await answerItems(phone.context, draft, ['noncompliant']);
    await addPhotos(phone.context, getAnswerOwner(draft));
    await deleteDraft(secondPhone.context, draft);
    await syncPhones(secondPhone);
    await launchApp(phone);
    expect(queryButton('Continue')).not.toBeOnTheScreen();

    await pressButton('Review');

    expect(listComparedValues()).toEqual(['Yours: Non-compliant']);
    expect(listThumbnailUris()).toHaveLength(1);
  });

  test('between two completions tells the second signer, whose open report is rebuilt', async () => {
    await answerItems(phone.context, draft);
    await signDraft(phone.context, draft, { signerName: 'Second Signer' });
    await signOnSecondPhone();
    phone.services.networkStatus.setConnected(false);
    await launchReport(phone);

    await setConnected(phone, true);

    expect(getBodyText(await shareReport(phone))).toContain('First Signer');
    await pressButton('Review');
    expect(screen.getByText(/^It was also signed on another phone/)).toBeOnTheScreen();
  });

  test('between a plan edit and a close tells the edit’s author', async () => {
    const target = await addFinding(phone.context, draft);
    await syncPhones(phone);
    const supervisorPhone = await addColleaguePhone(phone, { role: 'supervisor' });
    await advanceFinding(supervisorPhone.context, target, ['start', 'markDone', 'close']);
    await syncPhones(supervisorPhone);
    await saveActionPlanFields(phone.context, { ...target, fields: { closureNotes: 'Not yet' } });

    await launchAndReviewProblems(phone);

    expect(listComparedValues()).toEqual(['Yours: Not yet', 'Kept: Checked on site']);
  });

  test('between a deletion and a start keeps the finding, and says why', async () => {
    const target = await addFinding(phone.context, draft);
    await syncPhones(phone, secondPhone);
    await advanceFinding(secondPhone.context, target, ['start']);
    await syncPhones(secondPhone);
    await deleteFindings(phone.context, { findingIds: [target.findingId] });

    await launchApp(phone);

    expect(getButton('Open findings: 1')).toBeOnTheScreen();
    await openSyncScreen();
    expect(screen.getByText(/^It was not deleted, because work on it/)).toBeOnTheScreen();
  });

  test('on a deleted site that is in use says that it was archived, and opens Sites', async () => {
    const location = await addSiteWithZone(phone.context, { siteName: 'Depot', zoneName: 'Dock' });
    await syncPhones(phone, secondPhone);
    await startDraft(secondPhone.context, { location });
    await syncPhones(secondPhone);
    await deleteLocation(phone.context, { entityType: 'sites', id: location.siteId });
    await launchAndReviewProblems(phone);
    const card = getProblemCard('Changed elsewhere: Depot');
    expect(card.getByText(/^It was archived instead of deleted/)).toBeOnTheScreen();

    await pressButton('Open', card);

    expect(getTitle()).toBe('Sites');
  });
});
