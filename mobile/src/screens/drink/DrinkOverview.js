// Everything on the drink's screen above its list of tastings.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, Stack, Text } from '../../components/ui';
import { spacing } from '../../theme';
import DrinkFacts from './DrinkFacts';
import DrinkPhoto from './DrinkPhoto';
import DrinkTitle from './DrinkTitle';
import RatingSummary from './RatingSummary';

export default function DrinkOverview({ drink, tastings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTastingEditor = (params) =>
    navigation.navigate('TastingEditor', { drinkId: drink.id, ...params });

  return (
    <Stack gap="lg" style={styles.overview}>
      {drink.photoUri && <DrinkPhoto photoUri={drink.photoUri} />}
      <DrinkTitle drink={drink} />
      <RatingSummary tastings={tastings} />
      <ButtonRow>
        <Button icon="add" label={t('drink.addTasting')} onPress={openTastingEditor} />
        {tastings.length > 0 && (
          <Button
            variant="secondary"
            icon="repeat"
            label={t('drink.sameAgain')}
            onPress={() => openTastingEditor({ isRepeat: true })}
          />
        )}
      </ButtonRow>
      <DrinkFacts drink={drink} />
      <Text role="heading" variant="heading">
        {t('stats.tastings')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: spacing.md } });
