// The frame of every editor: Cancel, title and Save over a form that stays clear of the keyboard.
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { Button, Notice, Screen, ScreenScrollView, Stack, Text } from '../ui';
import { EditorScrollContext } from './useScrollOnError';

/** `editor` is the result of useEditorForm. */
export default function EditorLayout({ editor, title, submitLabel, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  return (
    <Screen>
      <Stack gap="sm" style={styles.header}>
        <Stack isRow gap="xs">
          <Button
            isSmall
            isCompact
            variant="plain"
            label={t('common.cancel')}
            onPress={navigation.goBack}
            style={styles.cancel}
          />
          <Text
            role="heading"
            variant="headline"
            numberOfLines={2}
            isCentered
            isCompact
            style={styles.fill}
          >
            {title}
          </Text>
          <Button
            isSmall
            isCompact
            label={submitLabel ?? t('common.save')}
            disabled={editor.isSaving}
            onPress={editor.submitForm}
          />
        </Stack>
        {editor.hasSaveFailed && (
          <Notice isError title={t('errors.saveFailed')} message={t('editor.nothingLost')}>
            <Button
              isSmall
              variant="secondary"
              label={t('common.retry')}
              onPress={editor.submitForm}
            />
          </Notice>
        )}
      </Stack>
      {/* iOS insets the scroll view itself; edge-to-edge Android does not resize the window. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        keyboardVerticalOffset={insets.top}
        style={styles.fill}
      >
        <ScreenScrollView
          ref={scrollViewRef}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="interactive"
          gap="lg"
        >
          <EditorScrollContext value={scrollViewRef}>{children}</EditorScrollContext>
        </ScreenScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  cancel: { marginStart: -spacing.md },
  fill: { flex: 1 },
}));
