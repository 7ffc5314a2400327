// Takes a pasted menu and opens the result. Route parameter: `mode`.
import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import ReadingProgress from '../../components/capture/ReadingProgress';
import RequestNotice from '../../components/capture/RequestNotice';
import EditorLayout from '../../components/editor/EditorLayout';
import { Text, TextField } from '../../components/ui';
import useEditorForm from '../../hooks/useEditorForm';
import useMeteredRequest from '../../hooks/useMeteredRequest';
import useSaveChange from '../../hooks/useSaveChange';
import useServices from '../../hooks/useServices';
import { menuTextFormSchema } from '../../lib/picks/menuItems';
import { savePick } from '../../store/thunks/picks';
import { requestPick } from '../../store/thunks/recognition';
import { sizes } from '../../theme';

const DEFAULT_VALUES = { menuText: '' };

export default function MenuTextScreen({ route }) {
  const { mode } = route.params;
  const { t } = useTranslation();
  const { analytics } = useServices();
  const saveChange = useSaveChange();
  const { cancelRequest, sendRequest } = useMeteredRequest('picks');
  const [messageKey, setMessageKey] = useState(null);

  async function submitMenu({ menuText }) {
    Keyboard.dismiss();
    setMessageKey(null);
    const response = await sendRequest((signal) => requestPick({ mode, menuText, signal }));
    const { outcome, result: pick } = response;
    analytics.trackEvent('pick_finished', { mode, input: 'text', outcome });
    if (outcome !== 'success') {
      setMessageKey(outcome === 'not_found' ? 'errors.noMenuInText' : response.messageKey);
      return null;
    }
    await saveChange(savePick(pick));
    return StackActions.replace('PickResult', { pick });
  }

  const editor = useEditorForm({
    schema: menuTextFormSchema,
    defaultValues: DEFAULT_VALUES,
    onSave: submitMenu,
  });

  return (
    <EditorLayout
      editor={editor}
      title={t(`pickModes.${mode}.title`)}
      submitLabel={t('pick.submit')}
    >
      <RequestNotice messageKey={messageKey} />
      {editor.isSaving && <ReadingProgress message={t('pick.reading')} onCancel={cancelRequest} />}
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        control={editor.control}
        name="menuText"
        label={t('fields.menuText')}
        placeholder={t('pick.pastePlaceholder')}
        style={styles.input}
      />
      <Text variant="small" color="secondaryInk">
        {t('pick.pastePrivacy')}
      </Text>
    </EditorLayout>
  );
}

const styles = StyleSheet.create({ input: { height: sizes.pasteInput } });
