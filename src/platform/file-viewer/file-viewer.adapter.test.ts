import { viewDocument } from '@react-native-documents/viewer';
import { shareAsync } from 'expo-sharing';

import { fileViewer } from './file-viewer.adapter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error: Error) => 'code' in error,
  viewDocument: jest.fn(),
}));

const FILE = { uri: 'file:///media/a.pdf', mime: 'application/pdf', fileName: 'Quote.pdf' };

test('opens a file with read access only', async () => {
  await fileViewer.openFile(FILE);

  expect(viewDocument).toHaveBeenCalledWith({
    uri: FILE.uri,
    mimeType: FILE.mime,
    headerTitle: FILE.fileName,
    grantPermissions: 'read',
  });
});

test('rejects with "no-viewer" if no app opens the type', async () => {
  const error = Object.assign(new Error('No activity'), { code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  jest.mocked(viewDocument).mockRejectedValueOnce(error);

  await expect(fileViewer.openFile(FILE)).rejects.toMatchObject({ code: 'no-viewer' });
});

test('shares a file with its type', async () => {
  await fileViewer.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: FILE.mime });
});
