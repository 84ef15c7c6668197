import { useNavigation } from '@react-navigation/native';

import { useServices } from '../context/ServicesContext.js';
import { useSession } from '../context/SessionContext.js';

/** Returns a function that goes back. A second call does nothing, so a double tap goes back once. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

/** Returns a function that opens the Finding Editor for a finding, or for a new one if it has no `id`. */
export function useOpenFindingEditor() {
  const navigation = useNavigation();
  const { createId } = useServices();
  return function openFindingEditor({ id = createId(), inspectionId, itemId }) {
    if (navigation.isFocused()) {
      navigation.navigate('FindingEditor', { findingId: id, inspectionId, itemId });
    }
  };
}

/** Returns a function that opens a finding's action plan on top of this screen, even another plan. */
export function useOpenActionPlan() {
  const navigation = useNavigation();
  return function openActionPlan(findingId) {
    if (navigation.isFocused()) {
      navigation.push('ActionPlan', { findingId });
    }
  };
}

/** Returns a function that opens the Findings Tracker at its top, with `filter` as its filter. */
export function useOpenFilteredFindings() {
  const navigation = useNavigation();
  const { createId } = useServices();
  return (filter) => navigation.navigate('Findings', { filter, requestId: createId() });
}

/** Returns a function that opens an inspection on the screen that suits its status and owner. */
export function useOpenInspection() {
  const navigation = useNavigation();
  const { userId } = useSession();
  return function openInspection({ id, status, inspectorId }) {
    const draftRouteName = inspectorId === userId ? 'ChecklistRunner' : 'ColleagueDraft';
    const routeName = status === 'completed' ? 'CompletedInspection' : draftRouteName;
    navigation.navigate(routeName, { inspectionId: id });
  };
}

/** Returns a function that closes every stacked screen and shows the drawer's `routeName`. */
export function useOpenDrawerScreen() {
  const navigation = useNavigation();
  return (routeName) => navigation.popTo('Main', { screen: routeName });
}

/** Returns a function that puts one route in place of all stacked screens, so Back leaves them all. */
export function useReplaceStackedScreens() {
  const navigation = useNavigation();
  return function replaceStackedScreens(name, params) {
    const [mainRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [mainRoute, { name, params }] });
  };
}
