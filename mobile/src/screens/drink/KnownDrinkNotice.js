// Offers the existing drink as soon as the typed name and producer match one.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { Button, Notice } from '../../components/ui';
import { selectDrinkMatcher } from '../../store/selectors/diary';
import useKnownDrinkText from './useKnownDrinkText';

export default function KnownDrinkNotice({ control, onAccept }) {
  const { t } = useTranslation();
  const getKnownDrinkText = useKnownDrinkText();
  const [name, producer] = useWatch({ control, name: ['name', 'producer'] });
  const store = useStore();
  // The library as the editor found it: the drink that is being saved must not match itself.
  const [matcher] = useState(() => selectDrinkMatcher(store.getState()));
  const knownDrink = matcher.findMatch({ name, producer });
  if (!knownDrink) return null;
  return (
    <Notice icon="albums-outline" {...getKnownDrinkText(knownDrink)}>
      <Button isSmall label={t('drink.useKnown')} onPress={() => onAccept(knownDrink)} />
    </Notice>
  );
}
