// Opens what a tapped reminder is about.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import useServices from '../hooks/useServices';
import { selectTasting } from '../store/selectors/diary';

export default function useReminderNavigation() {
  const navigation = useNavigation();
  const store = useStore();
  const { reminders } = useServices();

  useEffect(() => {
    function openReminderTarget({ kind, targetId }) {
      if (kind === 'rateOne' && selectTasting(store.getState(), targetId)) {
        navigation.navigate('TastingEditor', { tastingId: targetId });
      } else if (kind === 'rateSeveral') {
        navigation.navigate('Timeline', { period: 'month' });
      } else if (kind === 'wishlist') {
        navigation.popTo('Tabs', { screen: 'Wishlist', params: { highlightedItemId: targetId } });
      } else {
        navigation.popTo('Tabs', { screen: 'Library' });
      }
    }
    return reminders.subscribeToTaps(openReminderTarget);
  }, [navigation, reminders, store]);
}
