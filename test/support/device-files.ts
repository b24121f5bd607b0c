import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { deviceFiles } from './mocks/expo-file-system';

/** Makes the document picker return a file that contains `text` and reports `size` bytes. */
export function mockPickedDocument(name: string, mimeType: string, text: string, size = text.length) {
  const asset = { uri: 'file:///cache/picked', name, mimeType, size, lastModified: 0 };
  deviceFiles.set(asset.uri, new TextEncoder().encode(text));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

/** Waits until the app opens the share sheet, and returns the file that it passed. */
export async function readSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  return { uri, mimeType, text: new TextDecoder().decode(deviceFiles.get(uri)) };
}

export async function expectSharedPdf(fileName: string) {
  const { uri, mimeType, text } = await readSharedFile();
  expect(uri).toContain(fileName);
  expect(mimeType).toBe('application/pdf');
  expect(text.slice(0, 5)).toBe('%PDF-');
}
