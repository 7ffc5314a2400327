// Replaces the viewfinder when the camera is refused or does not start.
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../ui';

export default function CameraUnavailable({ access, isBusy, onChoosePhoto }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="camera-outline"
      title={t('camera.unavailableTitle')}
      message={access.isRefused ? t('camera.deniedMessage') : t('camera.failedMessage')}
    >
      <Button
        icon="images-outline"
        label={t('camera.chooseFromGallery')}
        isBusy={isBusy}
        onPress={onChoosePhoto}
      />
      {access.isRefused && (
        <Button
          variant="secondary"
          label={access.canAskAgain ? t('camera.allow') : t('settings.openSystemSettings')}
          onPress={access.requestAccess}
        />
      )}
    </EmptyState>
  );
}
