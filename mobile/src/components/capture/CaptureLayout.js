// The camera screen of Scan and Smart Pick: the viewfinder, then the kept photo with its progress
// or a retry. `children` are further buttons for a kept photo.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import StoredPhoto from '../drinks/StoredPhoto';
import { Button, ButtonRow, Screen, ScreenScrollView, Stack, StackHeader, Text } from '../ui';
import AllowanceText from './AllowanceText';
import CameraCapture from './CameraCapture';
import PhotoFrame from './PhotoFrame';
import ReadingProgress from './ReadingProgress';
import RequestNotice from './RequestNotice';

/** `capture` is the result of usePhotoRequest. */
export default function CaptureLayout({ capture, title, hint, progressMessage, children }) {
  const { t } = useTranslation();
  const { photoUri, isRunning } = capture;
  // The same photo would be refused again.
  const isUnreadable = capture.messageKey === 'errors.noMenuFound';
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView gap="md">
        <RequestNotice
          messageKey={capture.messageKey}
          offlineMessage={t('camera.offlineMessage')}
        />
        {!photoUri && <CameraCapture hint={hint} onCapture={capture.submitPhoto} />}
        {photoUri && (
          <PhotoFrame>
            <StoredPhoto photoUri={photoUri} contentFit="contain" style={StyleSheet.absoluteFill} />
          </PhotoFrame>
        )}
        {isRunning && (
          <ReadingProgress message={progressMessage} onCancel={capture.cancelRequest} />
        )}
        {photoUri && !isRunning && (
          <Stack gap="sm">
            {!isUnreadable && (
              <Button icon="refresh" label={t('common.retry')} onPress={capture.retryRequest} />
            )}
            <ButtonRow>
              <Button
                variant={isUnreadable ? 'primary' : 'secondary'}
                label={t('camera.retake')}
                onPress={capture.discardPhoto}
              />
              {children}
            </ButtonRow>
          </Stack>
        )}
        <Stack gap="xxs">
          <AllowanceText quota={capture.quota} />
          <Text variant="small" color="secondaryInk" isCentered>
            {t('camera.privacy')}
          </Text>
        </Stack>
      </ScreenScrollView>
    </Screen>
  );
}
