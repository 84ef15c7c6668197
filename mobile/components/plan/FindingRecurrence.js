import { getLocalDate } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatFullDate } from '../../format/dates.js';
import { useOpenActionPlan } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { sizes } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { IconLabel } from '../ui/IconLabel.js';
import { Touchable } from '../ui/Touchable.js';

/** Says when `finding` was last seen still open, and links to the closed finding that it repeats. */
export function FindingRecurrence({ finding: { lastSeenOpenAt, repeatOf } }) {
  const { t } = useTranslation();
  const openActionPlan = useOpenActionPlan();
  const formatDay = (timestamp) => formatFullDate(t, getLocalDate(timestamp));
  return (
    <>
      {lastSeenOpenAt && (
        <IconLabel
          icon="eye-outline"
          tone="warning"
          label={t('earlier.lastSeenOpen', { date: formatDay(lastSeenOpenAt) })}
        />
      )}
      {repeatOf && (
        <Touchable onPress={() => openActionPlan(repeatOf.id)} style={[layout.row, styles.link]}>
          <View style={layout.fill}>
            <IconLabel
              icon="repeat"
              tone="warning"
              label={t('earlier.repeatOf', { date: formatDay(repeatOf.closedAt) })}
            />
          </View>
          <Icon name="chevron-forward" />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget },
});
