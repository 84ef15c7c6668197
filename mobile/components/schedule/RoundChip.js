import { useTranslation } from 'react-i18next';

import { roundStates } from '../../styles/theme.js';
import { Chip } from '../ui/Chip.js';

export function RoundChip({ round: { state, dueDate, completionDate } }) {
  const { t } = useTranslation();
  const label = t(`schedules.roundState.${completionDate > dueDate ? 'late' : state}`);
  return <Chip label={label} {...roundStates[state]} />;
}
