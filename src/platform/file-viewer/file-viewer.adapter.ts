import { AppError } from '@domain/errors';
import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { shareAsync } from 'expo-sharing';

import type { FileViewer } from './file-viewer';

export const fileViewer: FileViewer = {
  // Quick Look on iOS, and the app that handles the type on Android.
  async openFile({ uri, mime, fileName }) {
    try {
      await viewDocument({ uri, mimeType: mime, headerTitle: fileName, grantPermissions: 'read' });
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        throw new AppError('no-viewer', `No installed app opens type ${mime}`);
      }
      throw error;
    }
  },

  shareFile: ({ uri, mime }) => shareAsync(uri, { mimeType: mime }),
};
