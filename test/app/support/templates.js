// Actions and queries of the template screens.
import { screen, within } from '@testing-library/react-native';

import { getTemplate } from '../../../mobile/database/templates.js';
import { buildItems, buildTemplate } from '../../builders.js';
import { openDrawerScreen, pressButton } from './actions.js';
import { createSignedInPhone, launchApp } from './phone.js';

/** Returns a supervisor's phone with the synced `template` "Boilers". */
export async function createPhoneWithTemplate(sectionSizes = [3, 2]) {
  const template = buildTemplate({ name: 'Boilers', items: buildItems(sectionSizes) });
  const phone = await createSignedInPhone({ role: 'supervisor', templates: [template] });
  return { ...phone, template };
}

export function readTemplate({ context, template }) {
  return getTemplate(context.database, template.id);
}

/** Returns the queries of the card whose `label` is a template's name, "Section 1" or "Item 1". */
export function getCard(label) {
  return within(screen.getByLabelText(label));
}

export async function launchTemplates(phone) {
  await launchApp(phone);
  await openDrawerScreen('Templates');
}

export async function launchTemplateEditor(phone) {
  await launchTemplates(phone);
  await pressButton('Edit', getCard('Boilers'));
}

/** Shows the actions of the card `label`, and presses one of them. */
export async function pressCardAction(label, actionName) {
  await pressButton(`Actions for ${label}`, getCard(label));
  await pressButton(actionName, getCard(label));
}
