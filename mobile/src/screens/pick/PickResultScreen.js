// A pick: the choice, its alternatives, then the whole menu. Route parameter: `pick`.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MenuItemCard from '../../components/picks/MenuItemCard';
import RecommendationCard from '../../components/picks/RecommendationCard';
import { IconButton, Screen, ScreenList, Stack, StackHeader, Text } from '../../components/ui';
import { spacing } from '../../theme';
import MenuFilterChips from './MenuFilterChips';
import usePickActions from './usePickActions';

export default function PickResultScreen({ route }) {
  const { pick } = route.params;
  const { t } = useTranslation();
  const { confirmDeletion, orderItem, saveItem } = usePickActions(pick);
  const [collection, setCollection] = useState(null);
  const itemHandlers = { onOrder: orderItem, onSave: saveItem };

  const rows = useMemo(
    () =>
      pick.menuItems
        .map((item, index) => ({ id: String(index), item }))
        .filter(({ item }) => collection === null || item.collection === collection),
    [collection, pick],
  );

  const header = (
    <Stack style={styles.header}>
      <RecommendationCard isChoice item={pick.choice} {...itemHandlers} />
      {pick.alternatives.length > 0 && (
        <Text role="heading" variant="heading" style={styles.heading}>
          {t('pick.alternatives')}
        </Text>
      )}
      {pick.alternatives.map((item, index) => (
        <RecommendationCard key={index} item={item} {...itemHandlers} />
      ))}
      <Text role="heading" variant="heading" style={styles.heading}>
        {t('pick.wholeMenu')}
      </Text>
      <MenuFilterChips menuItems={pick.menuItems} value={collection} onChange={setCollection} />
    </Stack>
  );

  return (
    <Screen>
      <StackHeader title={t(`pickModes.${pick.mode}.title`)}>
        <IconButton
          isFilled
          icon="trash-outline"
          label={t('common.delete')}
          onPress={confirmDeletion}
        />
      </StackHeader>
      <ScreenList
        data={rows}
        renderRow={({ item }) => <MenuItemCard item={item} {...itemHandlers} />}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  heading: { marginTop: spacing.md },
});
