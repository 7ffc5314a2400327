// The system's alert dialog.
import { Alert } from 'react-native';

/**
 * `buttons` holds at most three `{ id, text, style }`. Resolves with the `id` of the pressed
 * button, or null if the dialog was dismissed.
 */
export function showDialog({ title, message, buttons }) {
  return new Promise((resolve) => {
    const alertButtons = buttons.map(({ id, text, style }) => ({
      text,
      style,
      onPress: () => resolve(id),
    }));
    Alert.alert(title, message, alertButtons, { cancelable: true, onDismiss: () => resolve(null) });
  });
}
