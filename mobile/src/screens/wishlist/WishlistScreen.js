// The Wishlist tab. A reminder passes `highlightedItemId`, whose item is listed first.
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenList,
  ScreenScrollView,
  TabHeader,
} from '../../components/ui';
import useAddActions from '../../hooks/useAddActions';
import { findById, removeById, sortNewestFirst } from '../../lib/arrays';
import { selectWishlist } from '../../store/selectors/diary';
import WishlistCard from './WishlistCard';

function sortItems(wishlist, highlightedItemId) {
  const highlightedItem = findById(wishlist, highlightedItemId);
  const otherItems = sortNewestFirst(removeById(wishlist, highlightedItemId), 'addedAt');
  return highlightedItem ? [highlightedItem, ...otherItems] : otherItems;
}

export default function WishlistScreen({ navigation, route }) {
  const highlightedItemId = route.params?.highlightedItemId;
  const { t } = useTranslation();
  const { startSmartPick } = useAddActions();
  const wishlist = useSelector(selectWishlist);
  const items = useMemo(
    () => sortItems(wishlist, highlightedItemId),
    [wishlist, highlightedItemId],
  );
  const listRef = useRef(null);
  const openEditor = () => navigation.navigate('WishlistEditor');

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [highlightedItemId]);

  return (
    <Screen>
      <TabHeader
        title={t('tabs.wishlist')}
        subtitle={items.length > 0 && t('counts.drinks', { count: items.length })}
      >
        <IconButton
          isFilled
          icon="time-outline"
          label={t('pick.pastPicks')}
          onPress={() => navigation.navigate('PastPicks')}
        />
        <IconButton isFilled icon="add" label={t('wishlist.add')} onPress={openEditor} />
      </TabHeader>
      {items.length > 0 ? (
        <ScreenList
          ref={listRef}
          data={items}
          renderRow={(item) => (
            <WishlistCard item={item} isHighlighted={item.id === highlightedItemId} />
          )}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="bookmark-outline"
            title={t('wishlist.emptyTitle')}
            message={t('wishlist.emptyMessage')}
          >
            <Button icon="sparkles-outline" label={t('pick.start')} onPress={startSmartPick} />
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('add.manual')}
              onPress={openEditor}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
