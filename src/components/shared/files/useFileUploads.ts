import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import { MAX_UPLOAD_BYTES } from '@/lib/file-size';
import { uploadFile } from '@/services/api';
import { getErrorMessage, isConnectionError } from '@/services/api/errors';
import { createUploadOptions } from '@/services/api/uploads';
import type { PickedDocument } from '@/services/device/documents';
import { playErrorHaptic, playSuccessHaptic } from '@/services/device/haptics';

export type FileOwner =
  { folderId: string } | { animalId: string } | { personId: string } | { caseId: string };

export interface Upload {
  /** Also the idempotency key, so a retry cannot store the file twice. */
  id: string;
  file: PickedDocument;
  /** From 0 to 1. Undefined until the upload starts. */
  progress?: number;
  failure?: { message: string; isRetryable: boolean };
}

/** Uploads files one at a time. `uploads` holds those that are waiting, in progress or failed. */
export function useFileUploads(owner: FileOwner) {
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const [uploads, setUploads] = useState<Upload[]>([]);

  function updateUpload(id: string, changes: Partial<Upload>) {
    setUploads((current) => current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function removeUpload(id: string) {
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  async function sendUpload({ id, file }: Upload) {
    if ((file.size ?? 0) > MAX_UPLOAD_BYTES) {
      playErrorHaptic();
      return updateUpload(id, { failure: { message: t('files.tooLarge'), isRetryable: false } });
    }
    updateUpload(id, { progress: 0, failure: undefined });
    try {
      const options = await createUploadOptions(file, owner);
      await uploadFile({
        ...options,
        headers: { ...options.headers, 'Idempotency-Key': id },
        onUploadProgress: ({ progress = 0 }) => updateUpload(id, { progress }),
      });
      playSuccessHaptic();
      showSnackbar(t('files.uploaded', { name: file.name }));
      await queryClient.invalidateQueries();
      removeUpload(id);
    } catch (error) {
      const isRetryable = isConnectionError(error);
      const message = isRetryable ? t('common.noConnectionNotSaved') : getErrorMessage(error);
      playErrorHaptic();
      // The snackbar also reaches a user who has left the screen.
      showSnackbar(t('files.uploadFailed', { name: file.name }));
      updateUpload(id, { failure: { message, isRetryable } });
    }
  }

  async function addFiles(files: PickedDocument[]) {
    const addedUploads = files.map((file) => ({ id: randomUUID(), file }));
    setUploads((current) => [...current, ...addedUploads]);
    for (const upload of addedUploads) await sendUpload(upload);
  }

  return { uploads, addFiles, sendUpload, removeUpload };
}
