// One of the two modes of a Smart Pick.
import { useTranslation } from 'react-i18next';
import { Card, Icon, Stack, Text } from '../../components/ui';
import useServices from '../../hooks/useServices';

const MODE_ICONS = { solid: 'heart-outline', new: 'compass-outline' };

export default function PickModeCard({ mode, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function handlePress() {
    haptics.playLightImpact();
    onSelect(mode);
  }

  return (
    <Card role="radio" aria-checked={isSelected} isHighlighted={isSelected} onPress={handlePress}>
      <Stack isRow gap="lg">
        <Icon name={MODE_ICONS[mode]} size="xl" color="amberInk" />
        <Stack grows gap="xs">
          <Text variant="heading">{t(`pickModes.${mode}.title`)}</Text>
          <Text color="secondaryInk">{t(`pickModes.${mode}.hint`)}</Text>
        </Stack>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size="lg"
          color={isSelected ? 'amberInk' : 'controlOutline'}
        />
      </Stack>
    </Card>
  );
}
