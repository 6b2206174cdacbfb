import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { ImagePicker } from '../../src/app/device';
import { openCamera } from './camera-overlay';

export const imagePicker: ImagePicker = {
  async takePhotos(maxCount, setOverlay) {
    // react-native-camera-kit's own permission request is not implemented on Android.
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? openCamera(maxCount, setOverlay) : 'denied';
  },

  /** The system's photo picker needs no permission. */
  async pickFromLibrary(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
};
