import * as DocumentPicker from 'expo-document-picker';
import type { LocalFile } from './file-types';

export interface PickedDocument extends LocalFile {
  /** In bytes. Undefined when the document provider does not report it. */
  size?: number;
}

/** Opens the system's document picker. Resolves to an empty array when the user cancels. */
export async function pickDocuments(
  options: Pick<DocumentPicker.DocumentPickerOptions, 'type' | 'multiple'> = {},
): Promise<PickedDocument[]> {
  // Without `base64: false` a browser reads each file into a data URL.
  const { assets } = await DocumentPicker.getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    size,
    type: mimeType || 'application/octet-stream',
  }));
}
