// What the whole diary says about a menu item.
import { shallowEqual, useSelector } from 'react-redux';
import { selectMenuItemMarks } from '../../store/selectors/library';

export default function useMenuItemMarks(item) {
  return useSelector((state) => selectMenuItemMarks(state, item), shallowEqual);
}
