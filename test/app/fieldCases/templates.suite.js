import { startInspection } from '../../../mobile/operations/drafts.js';
import { getBodyText } from '../../report/html.js';
import { addSiteWithZone, answerItems, signDraft } from '../../scenarios.js';
import {
  chooseOption,
  enterText,
  openDrawerScreen,
  pickOption,
  pressButton,
} from '../support/actions.js';
import { shareReport } from '../support/files.js';
import { killApp, launchApp } from '../support/phone.js';
import { getButton, listTexts } from '../support/queries.js';
import { addSecondPhone, syncPhones } from '../support/sync.js';
import {
  createPhoneWithTemplate,
  launchTemplateEditor,
  pressCardAction,
} from '../support/templates.js';

let phone;

async function startAnsweredDraft(location) {
  const { context, template } = phone;
  const draft = { inspectionId: context.createId(), items: template.items };
  await startInspection(context, { ...location, ...draft, templateId: template.id });
  await answerItems(context, draft);
  return draft;
}

/** Deletes the first item, reverses the other two and renames their section. */
async function editTemplate() {
  await launchTemplateEditor(phone);
  await pressButton('Section A');
  await pressCardAction('Item 1', 'Delete');
  await pressButton('Delete');
  await pressCardAction('Item 2', 'Move up');
  await enterText('Section name', 'Renamed section');
  await pressButton('Done');
  await pressButton('Save');
}

async function renameSite() {
  await openDrawerScreen('Sites');
  await pressButton('Rename Plant North');
  await enterText('Site name', 'Plant South');
  await pressButton('Save');
}

async function launchSecondPhone() {
  await killApp();
  await syncPhones(phone);
  const secondPhone = await addSecondPhone(phone);
  await launchApp(secondPhone);
  return secondPhone;
}

async function returnHome() {
  await openDrawerScreen('Home');
  return phone;
}

beforeEach(async () => {
  phone = await createPhoneWithTemplate([3]);
  const location = await addSiteWithZone(phone.context);
  await signDraft(phone.context, await startAnsweredDraft(location));
  await startAnsweredDraft(location);
  await editTemplate();
  await renameSite();
});

describe.each([
  ['the phone that edited the template', returnHome],
  ['a second phone', launchSecondPhone],
])('on %s', (_name, showHome) => {
  test('a draft keeps its items', async () => {
    await showHome();

    await pressButton('Continue');

    expect(getButton('Section 1 of 1 · Section A')).toBeOnTheScreen();
    expect(listTexts(/^Item \d$/)).toEqual(['Item 1', 'Item 2', 'Item 3']);
  });

  test('a report keeps its items and the signed site name', async () => {
    const currentPhone = await showHome();

    await pressButton(/^Signed /);
    await pressButton('Report');

    const reportText = getBodyText(await shareReport(currentPhone));
    expect(reportText).toMatch(/Plant North .* Section A .* Item 1 .* Item 2 .* Item 3/);
    expect(reportText).not.toMatch(/Plant South|Renamed section/);
  });
});

test('a new inspection on a second phone has the edited items', async () => {
  await launchSecondPhone();
  await pressButton('New inspection');
  await chooseOption('Physical');
  await pickOption('Site', 'Plant South');
  await pickOption('Zone', 'Boiler Room');
  await pickOption('Template', 'Boilers');

  await pressButton('Start');

  expect(getButton('Section 1 of 1 · Renamed section')).toBeOnTheScreen();
  expect(listTexts(/^Item \d$/)).toEqual(['Item 3', 'Item 2']);
});
