import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes screen readers speak `message` on mount, and whenever it changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    // Not aria-live, which iOS ignores.
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
