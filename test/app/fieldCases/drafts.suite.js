import { screen } from '@testing-library/react-native';

import { EDIT_SYNC_DELAY_MS } from '../../../mobile/hooks/automaticSync.js';
import { buildItems, buildTemplate } from '../../builders.js';
import { addSiteWithZone } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import {
  answerItem,
  chooseOption,
  drawSignature,
  enterText,
  goBackWithSystemControl,
  pickOption,
  pressButton,
  pressButtonRepeatedly,
  typeText,
} from '../support/actions.js';
import { advanceTimers } from '../support/idle.js';
import { launchFindingEditor, launchReview, launchRunner } from '../support/launch.js';
import {
  createPhoneWithAnsweredDraft,
  createPhoneWithDraft,
  createSignedInPhone,
  killAndRelaunchApp,
  launchApp,
  setAppState,
} from '../support/phone.js';
import { getButton, getItemCard, getLabel, getTextInput, getTitle } from '../support/queries.js';

describe('a comment that is being typed', () => {
  async function backgroundAndKillApp(phone) {
    await setAppState('background');
    await killAndRelaunchApp(phone);
  }

  test.each([
    ['the header’s Back', () => pressButton('Back')],
    ['the system’s Back', goBackWithSystemControl],
    ['the end of a backgrounded process', backgroundAndKillApp],
  ])('survives %s, with the section, count and answer time', async (_name, leaveRunner) => {
    const phone = await createPhoneWithDraft({ items: buildItems([1, 1]) });
    await launchRunner(phone);
    await pressButton('Next section');
    await answerItem(2, 'Compliant');
    phone.services.clock.setTime('2027-01-07T09:30:00.000+01:00');
    await pressButton('Comment');
    await typeText('Comment', 'Hinge is loose');

    await leaveRunner(phone);
    await pressButton('Continue');

    expect(getButton('Section 2 of 2 · Section B')).toBeOnTheScreen();
    expect(screen.getByText('1/2')).toBeOnTheScreen();
    expect(getTextInput('Comment')).toHaveDisplayValue('Hinge is loose');
    expect(getButton('Clear answer from 09:00')).toBeOnTheScreen();
  });
});

describe('two quick taps', () => {
  test('on Start create one draft', async () => {
    const phone = await createSignedInPhone({ templates: [buildTemplate({ name: 'Boilers' })] });
    await addSiteWithZone(phone.context);
    await launchApp(phone);
    await pressButton('New inspection');
    await chooseOption('Physical');
    await pickOption('Site', 'Plant North');
    await pickOption('Zone', 'Boiler Room');
    await pickOption('Template', 'Boilers');

    await pressButtonRepeatedly('Start');

    expect(await listRows(phone.context, 'inspections')).toHaveLength(1);
    expect(getTitle()).toBe('Boiler Room');
  });

  test('on Save finding create one finding, and close only the editor', async () => {
    const phone = await createPhoneWithDraft();
    await launchFindingEditor(phone);
    await enterText('Description', 'Guard missing');
    await chooseOption('Low');

    await pressButtonRepeatedly('Save finding');

    expect(await listRows(phone.context, 'findings')).toHaveLength(1);
    expect(getTitle()).toBe('Boiler Room');
  });

  test('on Complete sign once, with no error', async () => {
    const phone = await createPhoneWithAnsweredDraft();
    await launchReview(phone);
    await drawSignature();

    await pressButtonRepeatedly('Complete');

    expect(await listRows(phone.context, 'signedContents')).toHaveLength(1);
    expect(getTitle()).toBe('Report');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('with 1,000 items, 300 in one section', () => {
  /** Returns a Map from each native element to its props, which are replaced when it re-renders. */
  function getPropsByElement() {
    const elements = screen.root.findAll(({ type }) => typeof type === 'string');
    return new Map(elements.map((element) => [element, element.props]));
  }

  /** Returns the labels of the elements outside item 2's card that `runAction` re-renders. */
  async function listOtherRenderedLabels(runAction) {
    const previousPropsByElement = getPropsByElement();
    await runAction();
    const cardElements = getItemCard(2).getAllByLabelText(/./);
    return screen
      .getAllByLabelText(/./, { includeHiddenElements: true })
      .filter((element) => element.props !== previousPropsByElement.get(element))
      .filter((element) => !cardElements.includes(element))
      .map(getLabel);
  }

  beforeEach(async () => {
    const items = buildItems([300, 175, 175, 175, 175]);
    await launchRunner(await createPhoneWithDraft({ items }));
  });

  test('a tap re-renders only its card, the progress bar and a sync chip that changes', async () => {
    const renderedLabels = await listOtherRenderedLabels(() => answerItem(2, 'Compliant'));

    expect(renderedLabels).toEqual(['Sync status: Saved on phone', '1 of 1000 answered']);
  });

  test('a second tap does not re-render the sync chip', async () => {
    await answerItem(1, 'Compliant');

    const renderedLabels = await listOtherRenderedLabels(() => answerItem(2, 'Compliant'));

    expect(renderedLabels).toEqual(['2 of 1000 answered']);
  });

  test('the sync after a tap re-renders only the sync chip', async () => {
    await answerItem(1, 'Compliant');

    const renderedLabels = await listOtherRenderedLabels(() => advanceTimers(EDIT_SYNC_DELAY_MS));

    expect(renderedLabels).toEqual(['Sync status: Synced']);
  });
});
