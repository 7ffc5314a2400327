// Has the screen reader speak `message` whenever it changes. A phone ignores aria-live on text.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export default function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
