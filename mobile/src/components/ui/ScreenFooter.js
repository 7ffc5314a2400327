// Buttons pinned below a screen's scrolling body, clear of the home indicator.
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import Stack from './Stack';

export default function ScreenFooter({ children }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <Stack
      gap="xs"
      style={{ paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom }}
    >
      {children}
    </Stack>
  );
}
