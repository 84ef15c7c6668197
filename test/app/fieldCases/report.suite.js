import { screen } from '@testing-library/react-native';

import { PRINT_TIMEOUT_MS } from '../../../mobile/operations/printReport.js';
import { getBodyText, listEmbeddedJpegs } from '../../report/html.js';
import {
  addFinding,
  addPhotos,
  addSiteWithZone,
  answerItems,
  getAnswerOwner,
  signDraft,
  startDraft,
} from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import {
  chooseOption,
  enterComment,
  enterText,
  pressButton,
  pressButtonRepeatedly,
  signAndComplete,
} from '../support/actions.js';
import { shareReport } from '../support/files.js';
import { advanceTimers } from '../support/idle.js';
import { launchFindingEditor, launchReport, launchRunner } from '../support/launch.js';
import {
  createPhoneWithAnsweredDraft,
  createPhoneWithCompletedInspection,
  createSignedInPhone,
} from '../support/phone.js';
import { getButton, getTextInput } from '../support/queries.js';

async function completeAndShare(phone) {
  await pressButton('Review & Sign');
  await signAndComplete();
  return shareReport(phone);
}

test('an offline report embeds every photo and has no file or network source', async () => {
  const phone = await createPhoneWithAnsweredDraft();
  await addPhotos(phone.context, getAnswerOwner(phone.draft), { count: 10 });
  await addFinding(phone.context, phone.draft, { photoCount: 2 });
  await signDraft(phone.context, phone.draft);
  phone.services.networkStatus.setConnected(false);

  await launchReport(phone);

  const html = await shareReport(phone);
  expect(new Set(listEmbeddedJpegs(html)).size).toBe(12);
  expect(html).not.toMatch(/file:|url\(|src="(?!data:)/);
});

test('2,000 characters of remarks with a 200-character word are printed whole', async () => {
  const remarks = `${'Pipe leaks. '.repeat(150)}${'x'.repeat(200)}`;
  const phone = await createPhoneWithAnsweredDraft();
  await launchRunner(phone);

  await pressButton('Details and remarks');
  await enterText('General remarks', remarks);
  await pressButton('Done');

  expect(getBodyText(await completeAndShare(phone))).toContain(remarks);
});

describe('when Regenerate is tapped three times and the printer never answers', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithCompletedInspection();
    await launchReport(phone);
    jest.spyOn(phone.services.printer, 'printToFile').mockReturnValueOnce(new Promise(() => {}));
    await pressButtonRepeatedly('Regenerate', 3);
    await advanceTimers(PRINT_TIMEOUT_MS);
  });

  test('one build starts, and it ends with a message and Retry', () => {
    expect(phone.services.printer.printToFile).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Report could not be created')).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
  });

  test('the earlier PDF can still be shared', async () => {
    const [earlierJob] = phone.services.printer.printJobs;

    expect(await shareReport(phone)).toBe(earlierJob.html);
  });
});

test('an offline phone that lacks photos names them and builds no PDF', async () => {
  const phone = await createPhoneWithAnsweredDraft();
  await addPhotos(phone.context, getAnswerOwner(phone.draft, 1));
  await addFinding(phone.context, phone.draft, { photoCount: 1 });
  await signDraft(phone.context, phone.draft);
  for (const { localUri } of await listRows(phone.context, 'photos')) {
    await phone.services.fileStorage.deleteFile(localUri);
  }
  phone.services.networkStatus.setConnected(false);

  await launchReport(phone);

  expect(
    screen.getByText(/^2 photos are not on this phone: finding F1, item 2\./),
  ).toBeOnTheScreen();
  expect(phone.services.printer.printJobs).toEqual([]);
});

describe('text reaches the PDF unchanged', () => {
  test('in a site name, which also gives a valid file name', async () => {
    const siteName = 'Almacén Nº 2 / Łódź';
    const phone = await createSignedInPhone();
    const location = await addSiteWithZone(phone.context, { siteName });
    await answerItems(phone.context, await startDraft(phone.context, { location }));
    await launchRunner(phone);

    const html = await completeAndShare(phone);

    expect(getBodyText(html)).toContain(siteName);
    expect(phone.services.sharing.sharedFiles[0].uri).toMatch(
      /\/Almacen-No-2-Lodz-Boiler-Room-2027-01-07\.pdf$/,
    );
  });

  test('in a two-line comment whose 500th character is an emoji', async () => {
    const ending = `${'a'.repeat(478)}🔥`;
    const phone = await createPhoneWithAnsweredDraft();
    await launchRunner(phone);

    await enterComment(1, `gap < 5 mm & "loose"\n${ending}`);

    expect(screen.getByText('500/500')).toBeOnTheScreen();
    expect(await completeAndShare(phone)).toContain(
      `gap &lt; 5 mm &amp; &quot;loose&quot;\n${ending}`,
    );
  });

  test('in a description that looks like a formula', async () => {
    const phone = await createPhoneWithAnsweredDraft();
    await launchFindingEditor(phone);

    await enterText('Description', '=SUM(A1)');
    await chooseOption('Low');
    await pressButton('Save finding');

    expect(getBodyText(await completeAndShare(phone))).toContain(' =SUM(A1) ');
  });
});

test('control characters and half a surrogate pair are removed on entry', async () => {
  await launchRunner(await createPhoneWithAnsweredDraft());

  await enterComment(1, 'Oil\u0000 on\u0003 floor\ud83d');

  expect(getTextInput('Comment')).toHaveProp('value', 'Oil on floor');
});
