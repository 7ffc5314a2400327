// The choice of a Smart Pick or one of its alternatives, with the reason and both actions.
import { useTranslation } from 'react-i18next';
import { describeReason } from '../../i18n/wording';
import { Button, ButtonRow, Caption, Card, Icon, Stack, Text } from '../ui';
import MenuItemSummary from './MenuItemSummary';
import useMenuItemMarks from './useMenuItemMarks';

export default function RecommendationCard({ item, isChoice = false, onOrder, onSave }) {
  const { t } = useTranslation();
  const isOnWishlist = Boolean(useMenuItemMarks(item).wishlistItemId);
  return (
    <Card role="group" aria-label={item.name} isHighlighted={isChoice}>
      {isChoice && (
        <Stack isRow gap="xs">
          <Icon name="sparkles" size="sm" color="amberInk" />
          <Caption color="amberInk">{t('pick.yourPick')}</Caption>
        </Stack>
      )}
      <MenuItemSummary item={item} isProminent={isChoice} />
      <Text variant={isChoice ? 'input' : 'body'}>{describeReason(item.reason, t)}</Text>
      <ButtonRow>
        <Button
          isSmall
          variant={isChoice ? 'primary' : 'secondary'}
          label={t('pick.ordered')}
          onPress={() => onOrder(item)}
        />
        {!isOnWishlist && (
          <Button
            isSmall
            variant="secondary"
            label={t('pick.saveToWishlist')}
            onPress={() => onSave(item)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
