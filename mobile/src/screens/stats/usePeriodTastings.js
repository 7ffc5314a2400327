// The tastings of a period and their drinks, kept current as time passes.
import { useMemo } from 'react';
import useCurrentTime from '../../hooks/useCurrentTime';
import useFocusedSelector from '../../hooks/useFocusedSelector';
import { getLocalDay } from '../../lib/dates';
import { findPeriodRange } from '../../lib/statistics/periods';
import { selectDrinksById, selectTastings } from '../../store/selectors/diary';

/** `tastings` keeps its identity until a tasting enters or leaves the period. */
export default function usePeriodTastings(period) {
  const now = useCurrentTime();
  const allTastings = useFocusedSelector(selectTastings);
  const drinksById = useFocusedSelector(selectDrinksById);
  const { startIndex, endIndex } = findPeriodRange(allTastings, period, now);
  const tastings = useMemo(
    () => allTastings.slice(startIndex, endIndex),
    [allTastings, startIndex, endIndex],
  );
  return { drinksById, tastings, today: getLocalDay(now) };
}
