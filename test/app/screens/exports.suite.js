import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildPackBytes, replyWithSummary } from '../../fakes/exportReplies.js';
import {
  createScriptedAdapter,
  failWithNetworkError,
  replyWith,
  waitForAbort,
} from '../../fakes/httpAdapter.js';
import { addSiteWithZone } from '../../scenarios.js';
import { chooseOption, openDrawerScreen, pickOption, pressButton } from '../support/actions.js';
import { createSignedInPhone, launchApp, setConnected } from '../support/phone.js';
import { getButton, queryButton } from '../support/queries.js';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

/** Passes the requests under /exports to `handlers` in turn, and returns those requests. */
function scriptExports(...handlers) {
  const { httpAdapter, requests } = createScriptedAdapter(handlers);
  const apiAdapter = phone.server.httpAdapter;
  phone.server.httpAdapter = (config) =>
    config.url.includes('/exports/') ? httpAdapter(config) : apiAdapter(config);
  return requests;
}

async function launchExports() {
  await launchApp(phone);
  await openDrawerScreen('Exports');
}

test('shares the audit pack of a site and period, after saying how many files it lacks', async () => {
  const requests = scriptExports(replyWithSummary(), replyWith(200, buildPackBytes(3)));
  const { siteId } = await addSiteWithZone(phone.context);
  await launchExports();
  await chooseOption('Audit pack');
  await pickOption('Site', 'Plant North');
  await pickOption('Period', 'January 2027');

  await pressButton('Export');
  expect(screen.getByText(/^3 files are missing/)).toBeOnTheScreen();
  await pressButton('Share');

  expect(requests[1].url).toBe(
    `https://api.test/exports/audit-pack?fromDate=2027-01-01&toDate=2027-01-31&siteId=${siteId}&language=en`,
  );
  expect(phone.services.sharing.sharedFiles).toMatchObject([
    { title: 'Audit-pack-Plant-North-2027-01-01_2027-01-31.zip', mimeType: 'application/zip' },
  ]);
});

test('shows the progress of a download until Cancel returns to the form', async () => {
  scriptExports(replyWithSummary({ estimatedByteCount: 24e6 }), (config) => {
    config.onDownloadProgress({ loaded: 2_440_000 });
    return waitForAbort(config);
  });
  await launchExports();
  await pressButton('Export');
  expect(screen.getByText('2.4 MB of about 24 MB')).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(getButton('Export')).toBeEnabled();
});

test('an interrupted download offers Retry in place of Share', async () => {
  scriptExports(
    replyWithSummary(),
    failWithNetworkError,
    replyWithSummary(),
    replyWith(200, buildPackBytes()),
  );
  await launchExports();
  await pressButton('Export');
  expect(screen.getByText(/^The download stopped before the end/)).toBeOnTheScreen();
  expect(queryButton('Share')).toBeNull();

  await pressButton('Retry');

  expect(getButton('Share')).toBeEnabled();
});

test('a failure is announced to screen readers, with its cause', async () => {
  scriptExports(replyWithSummary(), failWithNetworkError);
  await launchExports();

  await pressButton('Export');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^The export was not made\. The download stopped/),
  );
});

test('unsent work needs a confirmation, and is named beside the result', async () => {
  scriptExports(replyWithSummary(), replyWith(200, buildPackBytes()));
  await launchExports();
  phone.server.switches.refusing = true;
  await addSiteWithZone(phone.context);
  await pressButton('Export');

  await pressButton('Export anyway');

  expect(screen.getByText(/^Work that this phone has not sent/)).toBeOnTheScreen();
});

test('an empty period says so', async () => {
  scriptExports(replyWithSummary({ isEmpty: true }));
  await launchExports();

  await pressButton('Export');

  expect(screen.getByText(/^Nothing was recorded in this period/)).toBeOnTheScreen();
});

test('offline, Export is disabled with the reason', async () => {
  await launchExports();

  await setConnected(phone, false);

  expect(getButton('Export')).toBeDisabled();
  expect(screen.getByText('You are offline. Exports need a network.')).toBeOnTheScreen();
});

test('with the fake API, it says that exports need the server', async () => {
  await launchExports();

  await pressButton('Export');

  expect(screen.getByText(/^Exports need the Rondalog server/)).toBeOnTheScreen();
});
