// The frame of the import and restore screens: an introduction, progress, or the preview.
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScreenScrollView, StackHeader } from '../../components/ui';
import TransferError from './TransferError';
import TransferProgress from './TransferProgress';

/** `transfer` is the result of useFileTransfer; `introduction` holds the props of EmptyState. */
export default function TransferLayout({ title, introduction, transfer, children }) {
  const { t } = useTranslation();
  const { chooseFile, errorMessage, isSaving, preview, progress } = transfer;
  const showsPreview = preview !== null && !isSaving;
  return (
    <Screen>
      <StackHeader title={title} />
      {showsPreview && children}
      {!showsPreview && progress && <TransferProgress {...progress} />}
      {!showsPreview && !progress && (
        <ScreenScrollView>
          <TransferError message={errorMessage} />
          <EmptyState {...introduction}>
            <Button
              label={errorMessage ? t('transfer.chooseAnother') : t('transfer.chooseFile')}
              onPress={chooseFile}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
