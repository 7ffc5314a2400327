// Opens a screen and waits for the user to come back, so that no route carries a callback.
import { useNavigation } from '@react-navigation/native';

export default function useScreenVisit() {
  const navigation = useNavigation();

  return function visitScreen(screenName, params) {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate(screenName, params);
    });
  };
}
