// Dispatches a navigation action for the calling screen's own route. Without a target, the stack
// applies it to the top route, which a tapped reminder can have changed during a request.
import { useNavigation } from '@react-navigation/native';

export default function useRouteDispatch() {
  const navigation = useNavigation();
  return (action) => navigation.dispatch({ ...action, target: navigation.getState().key });
}
