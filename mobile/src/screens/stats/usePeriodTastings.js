// The tastings of a period, kept current as time passes.
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import useCurrentTime from '../../hooks/useCurrentTime';
import { getLocalDay } from '../../lib/dates';
import { findPeriodRange } from '../../lib/statistics/periods';
import { selectTastings } from '../../store/selectors/diary';

/** `tastings` keeps its identity until a tasting enters or leaves the period. */
export default function usePeriodTastings(period) {
  const now = useCurrentTime();
  const allTastings = useSelector(selectTastings);
  const { startIndex, endIndex } = findPeriodRange(allTastings, period, now);
  const tastings = useMemo(
    () => allTastings.slice(startIndex, endIndex),
    [allTastings, startIndex, endIndex],
  );
  return { tastings, today: getLocalDay(now) };
}
