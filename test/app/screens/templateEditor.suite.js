import { fireEvent, screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  pressButton,
  pressButtonRepeatedly,
  pressControl,
  typeText,
} from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import {
  getButton,
  getFieldErrors,
  getTextInput,
  getTitle,
  listTexts,
} from '../support/queries.js';
import {
  createPhoneWithTemplate,
  getCard,
  launchTemplateEditor,
  pressCardAction,
  readTemplate,
} from '../support/templates.js';

const TEXT_LABEL = 'What to check';

function pressReturnKey() {
  const input = getTextInput(TEXT_LABEL);
  return runUntilIdle(() => fireEvent(input, 'submitEditing'));
}

describe('with 5 items in 2 sections', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithTemplate([3, 2]);
    await launchTemplateEditor(phone);
  });

  test('saving with no change makes no version', async () => {
    await pressButton('Save');

    expect(getTitle()).toBe('Templates');
    expect(await readTemplate(phone)).toMatchObject({ version: 1, syncState: 'synced' });
  });

  test('a double tap on Save makes one version, in which an edited item keeps its id', async () => {
    await pressButton('Section A');
    await pressButton('Item 1');
    await enterText(TEXT_LABEL, 'Valve is sealed');
    await enterText('Guidance (optional)', 'Check the wire.');
    await pressControl('checkbox', 'Required');
    await pressControl('checkbox', 'Photo required');
    await pressButton('Done');
    await pressButton('Done');

    await pressButtonRepeatedly('Save');

    const [firstItem, ...otherItems] = phone.template.items;
    const changes = {
      text: 'Valve is sealed',
      guidance: 'Check the wire.',
      required: false,
      photoRequired: true,
    };
    expect(await readTemplate(phone)).toMatchObject({
      version: 2,
      items: [{ ...firstItem, ...changes }, ...otherItems],
    });
  });

  test('a search finds an item of any section, and shows its edit', async () => {
    await pressButton('Find an item');
    await enterText('Words or item number', '5');
    await pressButton(/Section B/);

    await enterText(TEXT_LABEL, 'Gauge reads zero');
    await pressButton('Done');

    expect(listTexts(/^(Item \d|Gauge)/)).toEqual(['Gauge reads zero']);
  });

  test('a section moves up with its items', async () => {
    await pressCardAction('Section 2', 'Move up');
    await pressButton('Save');

    const { items } = await readTemplate(phone);
    expect(items.map((item) => item.text)).toEqual([
      'Item 4',
      'Item 5',
      'Item 1',
      'Item 2',
      'Item 3',
    ]);
  });

  test('a section moves to a picked position', async () => {
    await pressCardAction('Section 1', 'Move to…');

    await chooseOption('After “Section B”');

    expect(listTexts(/^Section [AB]$/)).toEqual(['Section B', 'Section A']);
  });

  test('a section is deleted with its items, after a question', async () => {
    await pressCardAction('Section 1', 'Delete');
    expect(screen.getByText(/^“Section A” and its 3 items will be deleted/)).toBeOnTheScreen();

    await pressButton('Delete');
    await pressButton('Save');

    expect(screen.getByText('Physical · 2 items · version 2')).toBeOnTheScreen();
  });

  test('an empty section blocks saving until it is deleted', async () => {
    await pressButton('Add section');
    await enterText('Section name', 'Roof');
    await pressButton('Done');
    await pressButton('Save');

    await pressButton('This section is empty. Add an item, or delete the section.');
    await pressButton('Delete section');
    await pressButton('Delete');
    await pressButton('Save');

    expect(getTitle()).toBe('Templates');
  });

  describe('in a section', () => {
    beforeEach(() => pressButton('Section A'));

    test('an item keeps its actions while it moves down step by step', async () => {
      await pressCardAction('Item 1', 'Move down');
      await pressButton('Move down');

      expect(listTexts(/^Item \d$/)).toEqual(['Item 2', 'Item 3', 'Item 1']);
      expect(getButton('Move down')).toBeDisabled();
    });

    test('an item moves to a position in another section', async () => {
      await pressCardAction('Item 1', 'Move to…');
      await chooseOption('After item 4');
      await pressButton('Done');

      await pressButton('Section B');

      expect(listTexts(/^Item \d$/)).toEqual(['Item 4', 'Item 1', 'Item 5']);
    });

    test('an item is deleted from its own screen, after a question', async () => {
      await pressButton('Item 2');
      await pressButton('Delete item');

      await pressButton('Delete');

      expect(listTexts(/^Item \d$/)).toEqual(['Item 1', 'Item 3']);
    });

    test('a duplicate name gets a message, and blocks saving', async () => {
      const expectedMessage = 'Another section has this name. Choose a different one.';
      await enterText('Section name', 'Section B');
      expect(getFieldErrors()).toEqual({ 'Section name': expectedMessage });
      await pressButton('Done');

      await pressButton('Save');

      expect(getButton(expectedMessage)).toBeOnTheScreen();
    });

    test('over-long text blocks saving, and its message leads back to the whole text', async () => {
      await pressButton('Item 2');
      await enterText(TEXT_LABEL, 'x'.repeat(301));
      await pressButton('Back');
      await pressButton('Back');
      await pressButton('Save');

      await pressButton('Shorten the text to 300 characters or fewer.');

      expect(getTextInput(TEXT_LABEL)).toHaveDisplayValue('x'.repeat(301));
      expect(getFieldErrors()).toEqual({
        [TEXT_LABEL]: 'Shorten this to 300 characters or fewer.',
      });
    });

    test('Return adds an item and starts the next with the same checkboxes', async () => {
      await pressButton('Add item');
      await pressControl('checkbox', 'Photo required');
      for (const text of ['Pump 1', 'Pump 2']) {
        await typeText(TEXT_LABEL, text);
        await pressReturnKey();
      }

      await pressButton('Done');

      expect(listTexts(/^(Item|Pump) \d$|No text/)).toEqual([
        'Item 1',
        'Item 2',
        'Item 3',
        'Pump 1',
        'Pump 2',
      ]);
      expect(getCard('Item 5').getByText('Required · photo if non-compliant')).toBeOnTheScreen();
    });

    test('a new item whose text is erased is not added', async () => {
      await pressButton('Add item');
      await enterText(TEXT_LABEL, 'P');
      await enterText(TEXT_LABEL, '');

      await pressButton('Back');

      expect(screen.getByText('3 items')).toBeOnTheScreen();
    });
  });
});

test('the 1,000th item is accepted, and then both Add buttons give the limit', async () => {
  await launchTemplateEditor(await createPhoneWithTemplate([1, 998]));
  await pressButton('Section A');
  await pressButton('Add item');
  await enterText(TEXT_LABEL, 'Last check');
  expect(getButton('Add another')).toBeDisabled();

  await pressReturnKey();

  expect(screen.getByText('Last check')).toBeOnTheScreen();
  expect(getButton('Add item')).toBeDisabled();
  expect(
    screen.getByText('A template can have 1,000 items. Delete one to add another.'),
  ).toBeOnTheScreen();
});
