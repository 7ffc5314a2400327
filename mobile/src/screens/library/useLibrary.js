// The search text, filters and sort order of the library, and the entries that they select.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { EMPTY_FILTERS, filterEntries, sortEntries } from '../../lib/library/entries';
import { searchEntries } from '../../lib/library/search';
import {
  selectDrinkCounts,
  selectLibraryEntries,
  selectSearchIndex,
} from '../../store/selectors/library';

// A collection or tag without drinks has no chip, so a filter on it could not be switched off.
function useFilters() {
  const drinkCounts = useSelector(selectDrinkCounts);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const isUnused = (name) => filters[name] !== null && !drinkCounts.has(filters[name]);
  const unusedFilterName = ['collectionId', 'tagId'].find(isUnused);
  if (unusedFilterName) setFilters({ ...filters, [unusedFilterName]: null });
  return [filters, setFilters];
}

export default function useLibrary() {
  const { language } = useTranslation().i18n;
  const store = useStore();
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState('recent');
  const [filters, setFilters] = useFilters();

  const allEntries = useSelector(selectLibraryEntries);
  const searchIndex = useSelector((state) => (query === '' ? null : selectSearchIndex(state)));
  const sortedEntries = useMemo(
    () => sortEntries(allEntries, sortOrder, language),
    [allEntries, sortOrder, language],
  );
  const entries = useMemo(
    () => searchEntries(filterEntries(sortedEntries, filters), query, searchIndex),
    [sortedEntries, filters, query, searchIndex],
  );

  function resetSearch() {
    setQuery('');
    setFilters(EMPTY_FILTERS);
  }

  return {
    drinkCount: allEntries.length,
    entries,
    filters,
    query,
    sortOrder,
    // Builds the memoised index while the keyboard opens, ahead of the first keystroke.
    prepareSearch: () => selectSearchIndex(store.getState()),
    resetSearch,
    setFilters,
    setQuery,
    setSortOrder,
  };
}
