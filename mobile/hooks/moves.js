import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useOperation } from './mutations.js';

/**
 * Runs `operation(session, { ...target, ...destination })`. The input `destination` has a
 * `targetIndex`, which screen readers speak after the move.
 */
export function useMoveOperation(operation, target) {
  const { t } = useTranslation();
  return useOperation(async (session, destination) => {
    await operation(session, { ...target, ...destination });
    AccessibilityInfo.announceForAccessibility(
      t('templates.moved', { position: destination.targetIndex + 1 }),
    );
  });
}
