// useSelector for costly screens: a covered screen keeps its value until it has focus again.
import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

export default function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  return useSelector(selector, (previous, next) => !isFocused || previous === next);
}
