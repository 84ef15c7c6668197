import { screen } from '@testing-library/react-native';

import { replyWithError, replyWithHtml } from '../../fakes/httpAdapter.js';
import { suspendNextCall } from '../../fakes/suspension.js';
import {
  enterText,
  pressButton,
  pressButtonRepeatedly,
  requestCode,
  submitCode,
} from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import {
  createPhone,
  interceptRequests,
  killAndRelaunchApp,
  launchApp,
  setConnected,
} from '../support/phone.js';
import { getAlert, getFieldErrors, getTextInput, getTitle } from '../support/queries.js';

const EMAIL = 'ana@example.com';
const WRONG_CODE_MESSAGE = 'That code is wrong or has expired. Check it, or ask for a new one.';

let phone;

beforeEach(async () => {
  phone = createPhone({ email: EMAIL });
  await launchApp(phone);
});

function getWrongCode() {
  return phone.server.getSignInCode(EMAIL) === '000000' ? '111111' : '000000';
}

test('shows the offline notice only while there is no network', async () => {
  await setConnected(phone, false);
  expect(getAlert(/^You are offline\./)).toBeOnTheScreen();

  await setConnected(phone, true);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

describe('the email step', () => {
  test('keeps a malformed address, with a message under it', async () => {
    await requestCode('ana.example.com');

    expect(getFieldErrors()).toEqual({
      Email: 'Enter an email address, such as name@company.com.',
    });
    expect(getTextInput('Email')).toHaveDisplayValue('ana.example.com');
  });

  test.each([
    ['the server’s limit', replyWithError(429, 'too_many_codes'), /^Too many codes/],
    ['a Wi-Fi login page', replyWithHtml(200), /If this Wi-Fi has a login page/],
  ])('explains a request that is stopped by %s', async (_name, handleRequest, expectedMessage) => {
    interceptRequests(phone, '/auth/code', handleRequest);

    await requestCode(EMAIL);

    expect(getFieldErrors()).toEqual({ Email: expect.stringMatching(expectedMessage) });
  });

  test('requests one code for a double tap', async () => {
    const httpAdapter = jest.spyOn(phone.server, 'httpAdapter');
    await enterText('Email', EMAIL);

    await pressButtonRepeatedly('Send code');

    expect(httpAdapter).toHaveBeenCalledTimes(1);
  });

  test('accepts a code that was sent before the process died', async () => {
    await requestCode(EMAIL);
    const code = phone.server.getSignInCode(EMAIL);
    await killAndRelaunchApp(phone);

    await enterText('Email', EMAIL);
    await pressButton('I already have a code');
    await submitCode(code);

    expect(getTitle()).toBe('Home');
  });
});

describe('the code step', () => {
  beforeEach(() => requestCode(EMAIL));

  test('asks for all six digits', async () => {
    await submitCode('12345');

    expect(getFieldErrors()).toEqual({ '6-digit code': 'Enter the 6 digits from the email.' });
  });

  test('keeps a wrong code, with a message under it', async () => {
    await submitCode(getWrongCode());

    expect(getFieldErrors()).toEqual({ '6-digit code': WRONG_CODE_MESSAGE });
    expect(getTextInput('6-digit code')).toHaveDisplayValue(getWrongCode());
  });

  test('reports a wrong code even if a new one is requested before the reply', async () => {
    const verification = suspendNextCall(phone.server, 'httpAdapter');
    await submitCode(getWrongCode());
    await pressButton('Send a new code');

    await runUntilIdle(await verification);

    expect(getFieldErrors()).toMatchObject({ '6-digit code': WRONG_CODE_MESSAGE });
  });

  test('signs in with a new code after a wrong one', async () => {
    await submitCode(getWrongCode());

    await pressButton('Send a new code');
    expect(screen.getByRole('alert')).toHaveTextContent(/Use the code in the newest email\./);
    await submitCode(phone.server.getSignInCode(EMAIL));

    expect(getTitle()).toBe('Home');
  });

  test('uses one attempt for a double tap', async () => {
    const httpAdapter = jest.spyOn(phone.server, 'httpAdapter');
    await enterText('6-digit code', getWrongCode());

    await pressButtonRepeatedly('Sign in');

    expect(httpAdapter).toHaveBeenCalledTimes(1);
  });

  test('returns to the typed address with Change email', async () => {
    await pressButton('Change email');

    expect(getTextInput('Email')).toHaveDisplayValue(EMAIL);
  });
});
