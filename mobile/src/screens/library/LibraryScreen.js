// The Library tab: every drink, with search, filters and sorting.
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import DrinkCard from '../../components/drinks/DrinkCard';
import {
  Button,
  EmptyState,
  Screen,
  ScreenList,
  SearchField,
  Stack,
  TabHeader,
} from '../../components/ui';
import { spacing } from '../../theme';
import EmptyLibrary from './EmptyLibrary';
import FilterChips from './FilterChips';
import SortButton from './SortButton';
import useLibrary from './useLibrary';

const getEntryKey = ({ drink }) => drink.id;
const renderEntry = ({ drink, latestRating }) => <DrinkCard drink={drink} rating={latestRating} />;

export default function LibraryScreen() {
  const { t } = useTranslation();
  const library = useLibrary();
  const listRef = useRef(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [library.filters, library.query, library.sortOrder]);

  if (library.drinkCount === 0) return <EmptyLibrary />;
  return (
    <Screen>
      <TabHeader
        title={t('tabs.library')}
        subtitle={t('counts.drinks', { count: library.entries.length })}
      >
        <SortButton sortOrder={library.sortOrder} onChange={library.setSortOrder} />
      </TabHeader>
      <Stack gap="xs" style={styles.controls}>
        <SearchField
          label={t('library.search')}
          value={library.query}
          onChangeText={library.setQuery}
          onFocus={library.prepareSearch}
        />
        <FilterChips filters={library.filters} onChange={library.setFilters} />
      </Stack>
      <ScreenList
        ref={listRef}
        data={library.entries}
        keyExtractor={getEntryKey}
        renderRow={renderEntry}
        onScrollBeginDrag={Keyboard.dismiss}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('library.noMatchTitle')}
            message={t('library.noMatchMessage')}
          >
            <Button
              variant="secondary"
              label={t('library.showAll')}
              onPress={library.resetSearch}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: spacing.gutter } });
