import { screen } from '@testing-library/react-native';

import { buildTeam } from '../../builders.js';
import { failWithNetworkError } from '../../fakes/httpAdapter.js';
import { suspendNextCall } from '../../fakes/suspension.js';
import {
  enterComment,
  openDrawerScreen,
  pressButton,
  signIn,
  signOut,
  takePhoto,
} from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import { launchRunner } from '../support/launch.js';
import {
  createPhoneWithDraft,
  createSignedInPhone,
  interceptRequests,
  killAndRelaunchApp,
  launchApp,
  setConnected,
} from '../support/phone.js';
import {
  getAlert,
  getButton,
  getItemCard,
  getTextInput,
  getTitle,
  listLabels,
  listThumbnailUris,
} from '../support/queries.js';
import { getSyncStatus, resumeApp } from '../support/sync.js';

const EXPIRY_MESSAGE = /^Your sign-in has expired\. Your work is safe on this phone/;

function failOnce(service, methodName) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}

describe('start-up', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithDraft();
  });

  test('opens Home from the cached session with no network', async () => {
    phone.services.networkStatus.setConnected(false);

    await launchApp(phone);

    expect(getButton('Continue')).toBeOnTheScreen();
    expect(getSyncStatus()).toBe('Saved on phone');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('keeps the splash screen until the session is restored', async () => {
    const hideSplashScreen = jest.spyOn(phone.services.splashScreen, 'hide');
    const tokenRead = suspendNextCall(phone.services.tokenStorage, 'readTokens');
    await launchApp(phone);
    expect(hideSplashScreen).not.toHaveBeenCalled();

    await runUntilIdle(await tokenRead);

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test.each([
    ['the keychain', (services) => failOnce(services.tokenStorage, 'readTokens')],
    ['the database', (services) => failOnce(services, 'openDatabase')],
  ])('offers Retry, not sign-in, if %s cannot be opened', async (_name, injectFailure) => {
    injectFailure(phone.services);
    await launchApp(phone);
    expect(screen.getByText(/^Rondalog could not open\./)).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getButton('Continue')).toBeOnTheScreen();
  });

  test('asks for an update if a newer version wrote the database', async () => {
    await phone.context.database.run('PRAGMA user_version = 1000');

    await launchApp(phone);

    expect(screen.getByText(/Update the app to continue\.$/)).toBeOnTheScreen();
  });
});

describe('the drawer', () => {
  test('lists the screens, with Sign out last', async () => {
    await launchApp(await createSignedInPhone());

    await pressButton('Menu');

    const expectedLabels = [
      'Home',
      'Inspections',
      'Findings',
      'Schedules',
      'Exports',
      'Sites',
      'Sync',
      'Account',
      'Sign out',
    ];
    expect(listLabels('menuitem')).toEqual(expectedLabels);
  });

  test('opens Account, which shows the user, the team and this phone', async () => {
    const team = buildTeam({ name: 'Norte Safety' });
    const user = { displayName: 'Marta Gil', email: 'marta@example.com', role: 'supervisor' };
    await launchApp(await createSignedInPhone({ team, ...user }));

    await openDrawerScreen('Account');

    expect(screen.getByText('Marta Gil')).toBeOnTheScreen();
    expect(screen.getByText('Supervisor · Norte Safety')).toBeOnTheScreen();
    expect(screen.getByText('marta@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Europe/Madrid')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('asks first on Account, and can be cancelled', async () => {
    await launchApp(await createSignedInPhone());
    await openDrawerScreen('Account');

    await pressButton('Sign out');
    expect(screen.getByText('You will need a network to sign in again.')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(getTitle()).toBe('Account');
  });

  test('says that unsent work stays on the phone', async () => {
    const phone = await createPhoneWithDraft();
    phone.services.networkStatus.setConnected(false);
    await launchApp(phone);

    await openDrawerScreen('Sign out');

    expect(screen.getByText(/^You have work that is only on this phone\./)).toBeOnTheScreen();
  });

  test('keeps unsent work for its author', async () => {
    const phone = await createPhoneWithDraft();
    interceptRequests(phone, '/sync', failWithNetworkError);
    await launchApp(phone);

    await signOut();
    await signIn(phone);

    expect(getButton('Continue')).toBeOnTheScreen();
  });

  test('works with no network, and lasts through a restart', async () => {
    const phone = await createSignedInPhone();
    await launchApp(phone);
    await setConnected(phone, false);

    await signOut();
    await killAndRelaunchApp(phone);

    expect(getButton('Send code')).toBeOnTheScreen();
  });
});

describe('session expiry', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithDraft();
    await launchRunner(phone);
    phone.server.expireAccessTokens();
  });

  test('goes unnoticed if only the access token has expired', async () => {
    const previousTokens = await phone.services.tokenStorage.readTokens();

    await resumeApp();

    expect(getTitle()).toBe('Boiler Room');
    expect(await phone.services.tokenStorage.readTokens()).not.toEqual(previousTokens);
  });

  test('asks for a sign-in only when the network returns', async () => {
    await setConnected(phone, false);
    phone.server.expireRefreshTokens();
    await resumeApp();
    expect(getTitle()).toBe('Boiler Room');

    await setConnected(phone, true);

    expect(getAlert(EXPIRY_MESSAGE)).toBeOnTheScreen();
  });

  test('asks for a sign-in even if the expired tokens cannot be deleted', async () => {
    phone.server.expireRefreshTokens();
    failOnce(phone.services.tokenStorage, 'deleteTokens');

    await resumeApp();

    expect(getAlert(EXPIRY_MESSAGE)).toBeOnTheScreen();
  });

  test('keeps a comment that was being typed', async () => {
    await enterComment(1, 'Hinge is loose');
    phone.server.expireRefreshTokens();

    await resumeApp();
    await signIn(phone);

    await pressButton('Continue');
    expect(getTextInput('Comment')).toHaveDisplayValue('Hinge is loose');
  });

  test('keeps a photo if it is noticed on the return from the camera', async () => {
    const camera = suspendNextCall(phone.services.photoPicker, 'takePhoto');
    await takePhoto(phone, getItemCard(1));
    phone.server.expireRefreshTokens();

    await resumeApp();
    await runUntilIdle(await camera);
    await signIn(phone);

    await pressButton('Continue');
    expect(listThumbnailUris()).toHaveLength(1);
  });
});
