import { screen } from '@testing-library/react-native';

import { fetchPreferences } from '../../../mobile/api/preferences.js';
import { failWithNetworkError } from '../../fakes/httpAdapter.js';
import { getBodyText } from '../../report/html.js';
import { addFinding, signDraft } from '../../scenarios.js';
import { drawSignature, openDrawerScreen, pickOption, pressButton } from '../support/actions.js';
import { readFile } from '../support/files.js';
import { launchReport } from '../support/launch.js';
import {
  createPhone,
  createPhoneWithAnsweredDraft,
  createSignedInPhone,
  interceptRequests,
  killAndRelaunchApp,
  killApp,
  launchApp,
  setAppState,
  setConnected,
} from '../support/phone.js';
import { getAlert, getButton, getTitle } from '../support/queries.js';
import { resumeApp } from '../support/sync.js';

function setPhoneLanguages({ services }, languageCodes) {
  services.locale.getLanguageCodes = () => languageCodes;
}

async function chooseSpanish() {
  await openDrawerScreen('Account');
  await pickOption('Language', 'Español');
}

function throwStorageFull() {
  throw new Error('database or disk is full');
}

test('sign-in uses the first supported language of the phone', async () => {
  const phone = createPhone();
  setPhoneLanguages(phone, ['qu', 'es', 'en']);

  await launchApp(phone);

  expect(getButton('Enviar código')).toBeOnTheScreen();
});

describe('on an English phone', () => {
  let phone;

  async function fetchServerLanguage() {
    return (await fetchPreferences(phone.context)).language;
  }

  beforeEach(async () => {
    phone = await createSignedInPhone();
    await launchApp(phone);
  });

  test('the running app follows a change of the phone’s language', async () => {
    await setAppState('background');
    setPhoneLanguages(phone, ['es']);
    await setAppState('active');

    expect(screen.getByText('Hallazgos abiertos')).toBeOnTheScreen();
  });

  test('a language chosen offline applies at once', async () => {
    await setConnected(phone, false);

    await chooseSpanish();

    expect(getTitle()).toBe('Cuenta');
  });

  test('the chosen language survives a restart', async () => {
    await chooseSpanish();

    await killAndRelaunchApp(phone);

    expect(getTitle()).toBe('Inicio');
  });

  test('the user can return to the phone’s language', async () => {
    await chooseSpanish();

    await pickOption('Idioma', 'Idioma del teléfono');

    expect(getTitle()).toBe('Account');
  });

  test('a choice that cannot be stored shows an error', async () => {
    phone.services.languageStorage.writeSetting = throwStorageFull;

    await chooseSpanish();

    expect(getAlert(/storage is full/)).toBeOnTheScreen();
  });

  test('an unreadable setting does not prevent a start', async () => {
    phone.services.languageStorage.readSetting = throwStorageFull;

    await killAndRelaunchApp(phone);

    expect(getTitle()).toBe('Home');
  });

  test('the server receives a language chosen offline after reconnection', async () => {
    await setConnected(phone, false);
    await chooseSpanish();

    await setConnected(phone, true);

    expect(await fetchServerLanguage()).toBe('es');
  });

  test('the next sync sends the language again after a failed request', async () => {
    const spy = interceptRequests(phone, '/me/preferences', failWithNetworkError);
    await chooseSpanish();
    spy.mockRestore();
    expect(await fetchServerLanguage()).toBe('en');

    await resumeApp();

    expect(await fetchServerLanguage()).toBe('es');
  });
});

test('a report signed in Spanish stays Spanish when regenerated in English', async () => {
  const phone = await createPhoneWithAnsweredDraft();
  setPhoneLanguages(phone, ['es']);
  await launchApp(phone);
  await pressButton('Continuar');
  await pressButton('Revisar y firmar');
  await drawSignature();
  await pressButton('Finalizar');
  await killApp();
  setPhoneLanguages(phone, ['en']);
  await launchReport(phone);

  await pressButton('Regenerate');

  const [firstJob, secondJob] = phone.services.printer.printJobs;
  expect(getBodyText(secondJob.html)).toContain('Informe de inspección de seguridad');
  expect(secondJob.html).toBe(firstJob.html);
});

test('the follow-up of an English report uses the current language', async () => {
  const phone = await createPhoneWithAnsweredDraft();
  await addFinding(phone.context, phone.draft);
  await signDraft(phone.context, phone.draft);
  setPhoneLanguages(phone, ['es']);
  await launchApp(phone);
  await pressButton(/^Firmada/);

  await pressButton('PDF de seguimiento');
  await pressButton('Compartir');

  const [{ uri }] = phone.services.sharing.sharedFiles;
  expect(uri).toContain('/Seguimiento-Inspeccion-');
  expect(readFile(uri).toString()).toContain('Informe de seguimiento de hallazgos');
});
