import { PAGE_SIZE } from '../../../mobile/hooks/queries.js';
import { addFinding } from '../../scenarios.js';
import { enterText, pressButton } from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import { createPhoneWithDraft, launchApp, suspendDatabase } from '../support/phone.js';
import { getList, scrollToRow } from '../support/scroll.js';
import { resumeApp } from '../support/sync.js';

let phone;
let querySpy;

beforeEach(async () => {
  phone = await createPhoneWithDraft();
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    await addFinding(phone.context, phone.draft);
  }
  const { openDatabase } = phone.services;
  phone.services.openDatabase = async (fileName) => {
    const connection = await openDatabase(fileName);
    querySpy = jest.spyOn(connection, 'queryAll');
    return connection;
  };
  phone.services.networkStatus.setConnected(false);
  await launchApp(phone);
  await pressButton('Findings');
});

describe('a list whose end is reached during a reload', () => {
  beforeEach(async () => {
    phone.services.clock.advanceTime(1000);
    await addFinding(phone.context, phone.draft, { description: 'Newest finding' });
    const resumeDatabase = suspendDatabase();
    await resumeApp();
    await scrollToRow(PAGE_SIZE - 1);
    await runUntilIdle(resumeDatabase);
  });

  test('shows the result of the reload', () => {
    expect(getList().props.data[0].description).toBe('Newest finding');
  });

  test('loads its next page afterwards', () => {
    expect(getList().props.data).toHaveLength(PAGE_SIZE + 2);
  });
});

test('a search that is typed faster than the database skips its outdated queries', async () => {
  const resumeDatabase = suspendDatabase();
  for (const searchQuery of ['pa', 'pal', 'pall']) {
    await enterText('Search findings', searchQuery);
  }

  await runUntilIdle(resumeDatabase);

  const patterns = querySpy.mock.calls.flat(2).filter((value) => /^\*pa/.test(value));
  expect(new Set(patterns)).toEqual(new Set(['*pall*']));
});
