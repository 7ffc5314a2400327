// The star that marks a drink as a favourite.
import { useTranslation } from 'react-i18next';
import useSaveChange from '../../hooks/useSaveChange';
import useServices from '../../hooks/useServices';
import { toggleFavorite } from '../../store/thunks/drinks';
import { IconButton } from '../ui';

export default function FavoriteButton({ drink, isFilled }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const saveChange = useSaveChange();

  function handlePress() {
    haptics.playLightImpact();
    saveChange(toggleFavorite(drink.id));
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={drink.isFavorite}
      label={t('drink.favorite', { name: drink.name })}
      icon={drink.isFavorite ? 'star' : 'star-outline'}
      color={drink.isFavorite ? 'amber' : 'controlOutline'}
      isFilled={isFilled}
      onPress={handlePress}
    />
  );
}
