// Each function launches the app on a phone with one inspection, and goes to a screen.
import { pressButton } from './actions.js';
import { launchApp } from './phone.js';
import { getItemCard } from './queries.js';

export async function launchRunner(phone) {
  await launchApp(phone);
  await pressButton('Continue');
}

/** Opens the editor of the first item's new or unsaved finding. */
export async function launchFindingEditor(phone) {
  await launchRunner(phone);
  await pressButton('Finding', getItemCard(1));
}

/** The draft must be at its last section. */
export async function launchReview(phone) {
  await launchRunner(phone);
  await pressButton('Review & Sign');
}

export async function launchCompletedInspection(phone) {
  await launchApp(phone);
  await pressButton(/^Signed /);
}

export async function launchReport(phone) {
  await launchCompletedInspection(phone);
  await pressButton('Report');
}

/** Opens Sync from the banner of a refusal or a conflict in the first sync. */
export async function launchAndReviewProblems(phone) {
  await launchApp(phone);
  await pressButton('Review');
}
