// What a user sees on the screens.
import { screen, within } from '@testing-library/react-native';

export function queryModal() {
  return screen.UNSAFE_queryAllByType('Modal').at(-1);
}

/** Returns the queries of the open dialog, which covers the screen, or else those of the screen. */
export function getTopLayer() {
  const modal = queryModal();
  return modal ? within(modal) : screen;
}

function getText(element) {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}

/** Returns the first heading of the open dialog or the screen. */
export function getTitle() {
  return getText(getTopLayer().getAllByRole('heading')[0]);
}

/** Returns the visible texts that match `pattern`, from top to bottom. */
export function listTexts(pattern, container = getTopLayer()) {
  return container.queryAllByText(pattern).map(getText);
}

export function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns the labels of the visible elements with `role`, from top to bottom. */
export function listLabels(role, container = getTopLayer()) {
  return container.queryAllByRole(role).map(getLabel);
}

export function getButton(name, container = getTopLayer()) {
  return container.getByRole('button', { name });
}

export function queryButton(name, container = getTopLayer()) {
  return container.queryByRole('button', { name });
}

export function getOption(name, container = getTopLayer()) {
  return container.getByRole('radio', { name });
}

/** A text input has no role, and a card's Comment button has the same label as its input. */
export function getTextInput(label, container = getTopLayer()) {
  const input = container.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
  if (!input) {
    throw new Error(`No TextInput has the label "${label}"`);
  }
  return input;
}

export function getAlert(name) {
  return screen.getByRole('alert', { name });
}

/** Returns the queries of the runner's card for the 1-based `itemNumber`. */
export function getItemCard(itemNumber) {
  return within(screen.getByLabelText(`Item ${itemNumber}`));
}

/** Returns the label of the chosen answer of `itemNumber`, or null if it has none. */
export function getAnswer(itemNumber) {
  const option = getItemCard(itemNumber).queryByRole('radio', { checked: true });
  return option && getLabel(option);
}

function getNearestLabel(element) {
  const [control] = within(element).queryAllByLabelText(/./);
  return control ? getLabel(control) : getNearestLabel(element.parent);
}

/** Returns the visible error messages, by the label of the field that each is under. */
export function getFieldErrors() {
  const errors = {};
  for (const alert of getTopLayer().queryAllByRole('alert')) {
    // A picker's label continues with its value: "Site: Choose a site".
    const [fieldLabel] = getNearestLabel(alert).split(':');
    errors[fieldLabel] ??= listTexts(/./, within(alert)).join(' ');
  }
  return errors;
}

/** Returns the URI of the image that `element` is or contains. */
export function getImageUri(element) {
  const [image] = element.findAll(({ props }) => props.source !== undefined);
  return [image.props.source].flat()[0].uri;
}

export function listThumbnailUris(container = screen) {
  return container.queryAllByLabelText(/^Photo \d+ of \d+$/).map(getImageUri);
}

/** Returns the SVG path data of the signature with `label`, or '' if it has no strokes. */
export function getDrawnPath(label) {
  const [path] = screen.getByRole('img', { name: label }).findAllByType('RNSVGPath');
  return path?.props.d ?? '';
}

export function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}
