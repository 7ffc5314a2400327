// A line of the whole menu. Tapping it offers to order or save it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Card } from '../ui';
import MenuItemSummary from './MenuItemSummary';
import useMenuItemMarks from './useMenuItemMarks';

export default function MenuItemCard({ item, onOrder, onSave }) {
  const { t } = useTranslation();
  const { wishlistItemId } = useMenuItemMarks(item);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = [
    { icon: 'checkmark-circle-outline', label: t('pick.ordered'), onSelect: () => onOrder(item) },
    !wishlistItemId && {
      icon: 'bookmark-outline',
      label: t('pick.saveToWishlist'),
      onSelect: () => onSave(item),
    },
  ].filter(Boolean);

  return (
    <>
      <Card isDense onPress={() => setIsSheetOpen(true)}>
        <MenuItemSummary item={item} />
      </Card>
      {isSheetOpen && (
        <ActionSheet title={item.name} actions={actions} onClosed={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
