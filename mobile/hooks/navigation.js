import { useNavigation } from '@react-navigation/native';

import { useServices } from '../context/ServicesContext.js';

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
