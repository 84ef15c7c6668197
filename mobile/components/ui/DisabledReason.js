import { layout } from '../../styles/layout.js';
import { AppText } from './AppText.js';

/** Says why the button beside it is disabled. Renders nothing without a `reason`. */
export function DisabledReason({ reason, ...textProps }) {
  if (!reason) {
    return null;
  }
  return (
    <AppText variant="secondary" aria-live="polite" style={layout.centeredText} {...textProps}>
      {reason}
    </AppText>
  );
}
