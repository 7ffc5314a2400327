// Deletes what an editor edits, after asking `question`, and closes the editor.
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useConfirmedDeletion from '../../hooks/useConfirmedDeletion';
import { Button } from '../ui';

export default function DeleteButton({ editor, question, thunk }) {
  const { t } = useTranslation();
  const confirmAndDelete = useConfirmedDeletion();

  async function handlePress() {
    if (await confirmAndDelete(question, thunk)) editor.finishEditing(CommonActions.goBack());
  }

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={t('common.delete')}
      onPress={handlePress}
    />
  );
}
