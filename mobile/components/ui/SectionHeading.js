import { AppText } from './AppText.js';

export function SectionHeading({ title }) {
  return (
    <AppText role="heading" variant="heading" tone="primary">
      {title}
    </AppText>
  );
}
