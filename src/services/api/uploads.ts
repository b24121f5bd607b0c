import type { LocalFile } from '@/services/device/file-types';
import { createFormPart } from '@/services/device/files';
import { TRANSFER_TIMEOUT_MS } from './http-client';

type TextFields = Record<string, string | undefined>;

/** Returns the request options of a multipart operation: `uploadFile(await createUploadOptions(file, {}))`. */
export async function createUploadOptions<Fields extends TextFields>(localFile: LocalFile, fields: Fields) {
  const file = await createFormPart(localFile);
  return {
    body: { ...fields, file },
    // The generated serialiser would turn a React Native file part into JSON.
    bodySerializer() {
      const formData = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        if (value !== undefined) formData.append(name, value);
      }
      formData.append('file', file);
      return formData;
    },
    // Without this header axios labels the body as URL-encoded on Android. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  };
}
