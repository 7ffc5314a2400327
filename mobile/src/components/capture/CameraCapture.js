// A viewfinder with a haptic shutter, a torch and the gallery fallback.
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAsyncAction from '../../hooks/useAsyncAction';
import useServices from '../../hooks/useServices';
import { borders, cameraColors, radii, spacing } from '../../theme';
import { IconButton, Stack, Text } from '../ui';
import CameraUnavailable from './CameraUnavailable';
import PhotoFrame from './PhotoFrame';
import ShutterButton from './ShutterButton';
import useCameraAccess from './useCameraAccess';

/** `onCapture(sourceUri)` receives a temporary file. */
export default function CameraCapture({ hint, onCapture }) {
  const { t } = useTranslation();
  const { haptics, imagePicker } = useServices();
  const access = useCameraAccess();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  const [capturePhoto, isCapturing] = useAsyncAction(
    async (getSourceUri) => {
      const sourceUri = await getSourceUri();
      if (sourceUri) await onCapture(sourceUri);
    },
    { errorKey: 'errors.photoFailed' },
  );

  async function takePicture() {
    haptics.playMediumImpact();
    return (await cameraRef.current.takePictureAsync()).uri;
  }

  const chooseFromGallery = () => capturePhoto(imagePicker.pickFromGallery);

  if (access.isRefused || cameraStatus === 'failed') {
    return (
      <CameraUnavailable access={access} isBusy={isCapturing} onChoosePhoto={chooseFromGallery} />
    );
  }
  return (
    <>
      <PhotoFrame>
        {access.isGranted && (
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            onCameraReady={() => setCameraStatus('ready')}
            onMountError={() => setCameraStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.guide} />
      </PhotoFrame>
      <Text variant="emphasis" isCentered>
        {hint}
      </Text>
      <Stack isRow style={styles.controls}>
        <IconButton
          isFilled
          icon="images-outline"
          label={t('camera.chooseFromGallery')}
          onPress={chooseFromGallery}
        />
        <ShutterButton
          disabled={cameraStatus !== 'ready' || isCapturing}
          onPress={() => capturePhoto(takePicture)}
        />
        <IconButton
          isFilled
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t('camera.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  guide: {
    flex: 1,
    margin: spacing.lg,
    borderRadius: radii.md,
    borderWidth: borders.thick,
    borderColor: cameraColors.guide,
  },
  controls: { justifyContent: 'space-evenly' },
});
