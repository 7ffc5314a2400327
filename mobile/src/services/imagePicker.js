// The system's photo picker and camera. Both resolve with a temporary URI, or null if cancelled.
import * as ImagePicker from 'expo-image-picker';

const OPTIONS = { mediaTypes: ['images'], exif: false };

const getPickedUri = (result) => (result.canceled ? null : result.assets[0].uri);

export const imagePicker = {
  pickFromGallery: async () => getPickedUri(await ImagePicker.launchImageLibraryAsync(OPTIONS)),
  takePhoto: async () => getPickedUri(await ImagePicker.launchCameraAsync(OPTIONS)),
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
};
