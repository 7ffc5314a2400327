// The frame of the import and restore screens: an introduction, progress, or the preview.
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScreenScrollView, StackHeader } from '../../components/ui';
import TransferError from './TransferError';
import TransferProgress from './TransferProgress';

/** `transfer` is the result of useFileTransfer; `introduction` holds the props of EmptyState. */
export default function TransferLayout({ title, introduction, transfer, children }) {
  const { t } = useTranslation();
  const { chooseFile, errorMessage, preview, progress } = transfer;
  return (
    <Screen>
      <StackHeader title={title} />
      {progress && <TransferProgress {...progress} />}
      {!progress && preview && children}
      {!progress && !preview && (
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
