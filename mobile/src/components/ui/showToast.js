// Shows a short message through ToastHost, and announces it to screen readers.
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_MS = { success: 2500, error: 5000 };

export default function showToast(message, type = 'success') {
  Toast.show({ type, text1: message, visibilityTime: VISIBLE_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}
