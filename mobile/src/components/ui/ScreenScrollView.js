// The scrolling body of a screen.
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import useContentPadding from './useContentPadding';

export default function ScreenScrollView({ gap = 'xl', ...scrollViewProps }) {
  const padding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding, { gap: spacing[gap] }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
