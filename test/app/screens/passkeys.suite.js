import { MAX_PASSKEYS_PER_USER } from '@rondalog/domain/passkeys.js';
import { screen } from '@testing-library/react-native';

import { addPasskey, removePasskey } from '../../../mobile/operations/passkeys.js';
import { replyWithHtml } from '../../fakes/httpAdapter.js';
import { createFakePasskeys } from '../../fakes/passkeys.js';
import {
  enterText,
  openDrawerScreen,
  pressButton,
  pressButtonRepeatedly,
  signOut,
} from '../support/actions.js';
import {
  createPhone,
  createSignedInPhone,
  interceptRequests,
  killAndRelaunchApp,
  launchApp,
  setConnected,
} from '../support/phone.js';
import {
  getAlert,
  getButton,
  getFieldErrors,
  getTextInput,
  getTitle,
  getTopLayer,
  queryButton,
} from '../support/queries.js';

const SIGN_IN_LABEL = 'Sign in with a passkey';

let phone;

async function launchAccount() {
  await launchApp(phone);
  await openDrawerScreen('Account');
}

function addOtherPhonePasskey() {
  return addPasskey({ ...phone.context, passkeys: createFakePasskeys() }, 'Old phone');
}

describe('on Account', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone();
  });

  test('a new passkey is named after the phone, and listed', async () => {
    await launchAccount();

    await pressButton('Add passkey');
    await pressButton('Add');

    expect(screen.getByText('Pixel 8')).toBeOnTheScreen();
    expect(screen.getByText('Added today')).toBeOnTheScreen();
    expect(screen.getByText('Not used yet')).toBeOnTheScreen();
  });

  test('a cancelled prompt is explained, and keeps the typed name', async () => {
    phone.services.passkeys.createCredential = async () => ({ status: 'cancelled' });
    await launchAccount();
    await pressButton('Add passkey');

    await enterText('Passkey name', 'Work phone');
    await pressButton('Add');

    expect(getFieldErrors()).toEqual({ 'Passkey name': 'The passkey prompt was cancelled.' });
    expect(getTextInput('Passkey name')).toHaveDisplayValue('Work phone');
  });

  test('removal first says that other phones are signed out', async () => {
    await addOtherPhonePasskey();
    await launchAccount();

    await pressButton('Remove passkey Old phone');
    expect(getTopLayer().getByText(/signed out on every other phone/)).toBeOnTheScreen();
    await pressButton('Remove');

    expect(screen.queryByText('Old phone')).not.toBeOnTheScreen();
  });

  test('removing a passkey that is already gone shows no error', async () => {
    const { id } = await addOtherPhonePasskey();
    await launchAccount();
    await pressButton('Remove passkey Old phone');
    await removePasskey(phone.context, id);

    await pressButton('Remove');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('Add passkey is disabled at the limit, with the reason', async () => {
    for (let index = 0; index < MAX_PASSKEYS_PER_USER; index += 1) {
      await addOtherPhonePasskey();
    }

    await launchAccount();

    expect(getButton('Add passkey')).toBeDisabled();
    expect(screen.getByText(/Remove one to add another/)).toBeOnTheScreen();
  });

  test('Add passkey is disabled offline, with the reason', async () => {
    await launchAccount();

    await setConnected(phone, false);

    expect(getButton('Add passkey')).toBeDisabled();
    expect(getAlert('You are offline. Passkeys need a network.')).toBeOnTheScreen();
  });

  test('a list that failed to load offers Retry', async () => {
    await addOtherPhonePasskey();
    const interception = interceptRequests(phone, '/passkeys', replyWithHtml(502));
    await launchAccount();
    interception.mockRestore();

    await pressButton('Retry');

    expect(screen.getByText('Old phone')).toBeOnTheScreen();
  });

  test('a phone without support can remove a passkey, and cannot add one', async () => {
    await addOtherPhonePasskey();
    phone.services.passkeys.isSupported = false;

    await launchAccount();

    expect(getButton('Remove passkey Old phone')).toBeEnabled();
    expect(queryButton('Add passkey')).not.toBeOnTheScreen();
  });
});

describe('on a signed-out phone with a passkey', () => {
  let passkey;

  beforeEach(async () => {
    phone = await createSignedInPhone();
    passkey = await addPasskey(phone.context, 'Work phone');
  });

  test('it starts a session that survives a restart', async () => {
    await launchApp(phone);
    await signOut();

    await pressButton(SIGN_IN_LABEL);
    await killAndRelaunchApp(phone);

    expect(getTitle()).toBe('Home');
  });

  test('a removed passkey is refused, with what to do instead', async () => {
    await removePasskey(phone.context, passkey.id);
    await launchApp(phone);
    await signOut();

    await pressButton(SIGN_IN_LABEL);

    expect(getAlert(/^This passkey no longer works\. Sign in with a code/)).toBeOnTheScreen();
  });
});

describe('on a fresh install', () => {
  beforeEach(() => {
    phone = createPhone();
  });

  test.each([
    ['cancelled', async () => ({ status: 'cancelled' }), /was cancelled/],
    ['empty', async () => ({ status: 'missing' }), /has no Rondalog passkey/],
    ['unavailable', async () => ({ status: 'unavailable' }), /set up a screen lock/],
    ['failed', () => Promise.reject(new Error('RequestFailed')), /could not complete/],
  ])(
    'a prompt that is %s is explained, and keeps the typed address',
    async (_name, getCredential, expectedMessage) => {
      phone.services.passkeys.getCredential = getCredential;
      await launchApp(phone);
      await enterText('Email', 'ana@exa');

      await pressButton(SIGN_IN_LABEL);

      expect(getAlert(expectedMessage)).toBeOnTheScreen();
      expect(getTextInput('Email')).toHaveDisplayValue('ana@exa');
    },
  );

  test('a double tap opens one prompt', async () => {
    const getCredential = jest.spyOn(phone.services.passkeys, 'getCredential');
    await launchApp(phone);

    await pressButtonRepeatedly(SIGN_IN_LABEL);

    expect(getCredential).toHaveBeenCalledTimes(1);
  });

  test('the button is absent without passkey support', async () => {
    phone.services.passkeys.isSupported = false;

    await launchApp(phone);

    expect(getButton('Send code')).toBeOnTheScreen();
    expect(queryButton(SIGN_IN_LABEL)).not.toBeOnTheScreen();
  });
});
