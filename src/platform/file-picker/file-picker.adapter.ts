import { SECOND_MS } from '@domain/time';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import type { FileStorage } from '../file-storage/file-storage';
import type { FilePicker, PickedFile } from './file-picker';

const SQUARE_CROP: ImagePicker.ImagePickerOptions = { allowsEditing: true, aspect: [1, 1] };

/** A picker may omit a size or report 0 for a cloud file, so every size is measured on disk. */
export function createFilePicker({ getSize }: Pick<FileStorage, 'getSize'>): FilePicker {
  async function convertMediaAsset(asset: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
    const { uri, type, fileName, mimeType, width, height, duration } = asset;
    return {
      kind: type === 'video' || mimeType?.startsWith('video/') ? 'video' : 'image',
      uri,
      fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      mime: mimeType ?? null,
      sizeBytes: await getSize(uri),
      width: width > 0 ? Math.round(width) : null,
      height: height > 0 ? Math.round(height) : null,
      durationSec: duration ? duration / SECOND_MS : null,
    };
  }

  async function convertDocument({
    uri,
    name,
    mimeType,
  }: DocumentPickerAsset): Promise<PickedFile> {
    return {
      kind: 'document',
      uri,
      fileName: name,
      mime: mimeType ?? null,
      sizeBytes: await getSize(uri),
      width: null,
      height: null,
      durationSec: null,
    };
  }

  return {
    // The system's photo picker needs no permission.
    async pickFromGallery({ includesVideos, maxCount, isSquare }) {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: includesVideos ? ['images', 'videos'] : ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
        ...(isSquare && SQUARE_CROP),
      });
      return Promise.all((assets ?? []).map(convertMediaAsset));
    },

    async requestCameraPermission() {
      return (await ImagePicker.requestCameraPermissionsAsync()).granted;
    },

    async captureWithCamera({ kind, isSquare }) {
      const { assets } = await ImagePicker.launchCameraAsync({
        mediaTypes: kind === 'video' ? ['videos'] : ['images'],
        ...(isSquare && SQUARE_CROP),
      });
      return Promise.all((assets ?? []).map(convertMediaAsset));
    },

    async pickDocuments() {
      const { assets } = await getDocumentAsync({ multiple: true, base64: false });
      return Promise.all((assets ?? []).map(convertDocument));
    },
  };
}
