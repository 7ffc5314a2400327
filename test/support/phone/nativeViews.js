// Native views that send events of their own accord.
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

const CAPTURED_PHOTO_URI = 'file:///cache/Camera/capture.jpg';

export function NativeModal({ visible, onDismiss, onRequestClose, children }) {
  const emitDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!visible) emitDismiss();
  }, [visible]);
  return (
    <View testID="native-modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  );
}

export function NativeCamera({ ref, onCameraReady, onMountError }) {
  const emitReady = useEffectEvent(onCameraReady);
  useImperativeHandle(ref, () => ({ takePicture: async () => ({ uri: CAPTURED_PHOTO_URI }) }));
  useEffect(() => {
    emitReady();
  }, []);
  return <View testID="native-camera" onMountError={onMountError} />;
}
