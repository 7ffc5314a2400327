// The three ways to add a drink, for the Add sheet and the empty states.
import { useNavigation } from '@react-navigation/native';
import usePaywall from './usePaywall';

export default function useAddActions() {
  const navigation = useNavigation();
  const { ensureAllowance } = usePaywall();

  return {
    startManualEntry: () => navigation.navigate('DrinkEditor'),

    async startScan() {
      if (await ensureAllowance('scans')) navigation.navigate('Scan');
    },

    async startSmartPick() {
      if (await ensureAllowance('picks'))
        navigation.navigate('SmartPick', undefined, { pop: true });
    },
  };
}
