import { getLocalDate } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFullDate } from '../../format/dates.js';
import { useOpenActionPlan } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { Icon } from '../ui/Icon.js';
import { IconLabel } from '../ui/IconLabel.js';
import { Touchable } from '../ui/Touchable.js';

/** Opens the plan of the closed finding `repeatOf`. */
export function RepeatLink({ repeatOf }) {
  const { t } = useTranslation();
  const openActionPlan = useOpenActionPlan();
  const date = formatFullDate(t, getLocalDate(repeatOf.closedAt));
  return (
    <Touchable onPress={() => openActionPlan(repeatOf.id)} style={[layout.row, layout.touchTarget]}>
      <View style={layout.fill}>
        <IconLabel icon="repeat" tone="warning" label={t('earlier.repeatOf', { date })} />
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}
