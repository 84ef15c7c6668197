import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSectionName } from '../../format/templates.js';
import { layout } from '../../styles/layout.js';
import { LinkCard } from '../ui/Card.js';
import { ItemSummary } from './ItemSummary.js';

/** Opens the editor of an `item` of listSearchableItems. */
export const ItemLinkCard = memo(function ItemLinkCard({ templateId, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard onPress={() => navigation.navigate('TemplateItem', { templateId, itemId: item.id })}>
      <View style={layout.textColumn}>
        <ItemSummary item={item} detail={formatSectionName(t, item.section)} />
      </View>
    </LinkCard>
  );
});
