import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../support/actions.js';
import { setConnected } from '../support/phone.js';
import { getButton } from '../support/queries.js';
import { createSupervisorPhone, launchTeam } from '../support/team.js';

let phone;

beforeEach(async () => {
  phone = await createSupervisorPhone();
  await launchTeam(phone);
  await pressButton('Name and logo: Test team');
});

async function chooseLogo(image) {
  await phone.services.photoPicker.queueImage(image);
  await pressButton('Choose logo');
}

test('Team shows the new name', async () => {
  await pressButton('Rename');
  await enterText('Team name', 'Aceros del Sur');
  await pressButton('Save');

  await pressButton('Back');

  expect(getButton('Name and logo: Aceros del Sur')).toBeOnTheScreen();
});

test('a chosen logo is shown until it is removed', async () => {
  await chooseLogo();
  expect(screen.getByRole('img', { name: 'Logo' })).toBeOnTheScreen();

  await pressButton('Remove logo');
  await pressButton('Remove logo');

  expect(screen.queryByRole('img', { name: 'Logo' })).toBeNull();
});

test('a file that is no image gets a message with the remedy', async () => {
  await chooseLogo({ content: Buffer.from('text') });

  expect(screen.getByText(/Choose a PNG or JPEG/)).toBeOnTheScreen();
});

test('offline, changes are disabled with the reason', async () => {
  await setConnected(phone, false);

  expect(getButton('Rename')).toBeDisabled();
  expect(getButton('Choose logo')).toBeDisabled();
  expect(screen.getByText('You are offline. Team changes need a network.')).toBeOnTheScreen();
});
