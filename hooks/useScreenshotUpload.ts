import { useIsMutating, useMutation } from '@tanstack/react-query';
import * as ImagePicker from 'expo-image-picker';

import { apiUpload } from '@/utils/api/requests';

const mutationKey = ['uploadScreenshot'];

/** Resolves to null when the user closes the picker. */
async function pickAndUploadScreenshot(centreId: string) {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    // Below 1, Android re-encodes the image instead of copying it, which converts HEIC too.
    quality: 0.8,
    // iOS then converts HEIC, which the server does not decode, to JPEG.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const { uri, mimeType: type = 'image/jpeg' } = asset;
  const formData = new FormData();
  formData.append('centreId', centreId);
  if (asset.file) formData.append('image', asset.file);
  else formData.append('image', { uri, type, name: 'screenshot' });
  const { id } = await apiUpload('/screenshots', formData);
  return { id, uri };
}

export function useScreenshotUpload(centreId: string, onUploaded: (screenshotId: string) => void) {
  return useMutation({
    mutationKey,
    mutationFn: () => pickAndUploadScreenshot(centreId),
    onSuccess: (screenshot) => {
      if (screenshot) onUploaded(screenshot.id);
    },
  });
}

export function useIsUploadingScreenshot(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}
