import { useState } from 'react';
import { useSnackbar } from '@/context/SnackbarContext';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { LocalPhoto } from '@/lib/form-photos';
import { formatDate } from '@/lib/format';
import { openCameraSettings } from '@/services/device/camera-support';
import { pickDocuments } from '@/services/device/documents';
import { pickPhotos, requestCameraAccess } from '@/services/device/photos';
import { ActionSheet } from '../ActionSheet';
import { Banner } from '../Banner';
import { CameraCapture } from '../CameraCapture';
import { ListGroup } from '../ListGroup';
import { UploadRow } from './UploadRow';
import { useFileUploads, type FileOwner } from './useFileUploads';

const MAX_PHOTO_COUNT = 10;

interface FileUploaderProps {
  owner: FileOwner;
  /** Shows the menu of sources: documents, gallery and camera. */
  isMenuOpen: boolean;
  onCloseMenu: () => void;
}

/** Picks files for `owner` and shows the progress of their uploads. */
export function FileUploader({ owner, isMenuOpen, onCloseMenu }: FileUploaderProps) {
  const { getToday } = useFormat();
  const showSnackbar = useSnackbar();
  const { uploads, addFiles, sendUpload, removeUpload } = useFileUploads(owner);
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed');

  function addPhotos(photos: LocalPhoto[]) {
    setCameraState('closed');
    const name = t('files.photoName', { date: formatDate(getToday()) });
    return addFiles(photos.map(({ file }) => ({ ...file, name })));
  }

  function reportPickFailure() {
    setCameraState('closed');
    showSnackbar(t('files.pickFailed'));
  }

  return (
    <>
      {cameraState === 'denied' && (
        <Banner
          tone="warning"
          icon="camera-outline"
          title={t('camera.deniedTitle')}
          message={t('files.useAnotherSource')}
          action={
            openCameraSettings ? { label: t('camera.openSettings'), onPress: openCameraSettings } : undefined
          }
        />
      )}
      {uploads.length > 0 && (
        <ListGroup>
          {uploads.map((upload) => (
            <UploadRow
              key={upload.id}
              upload={upload}
              onRetry={() => sendUpload(upload)}
              onDismiss={() => removeUpload(upload.id)}
            />
          ))}
        </ListGroup>
      )}
      {cameraState === 'open' && (
        <CameraCapture
          onCapture={(photo) => addPhotos([photo])}
          onError={reportPickFailure}
          onClose={() => setCameraState('closed')}
        />
      )}
      {isMenuOpen && (
        <ActionSheet
          title={t('files.addFile')}
          subtitle={t('files.sizeLimit')}
          onClose={onCloseMenu}
          actions={[
            {
              icon: 'document-outline',
              label: t('files.chooseDocuments'),
              onPress: () => pickDocuments({ multiple: true }).then(addFiles, reportPickFailure),
            },
            {
              icon: 'images-outline',
              label: t('files.choosePhotos'),
              onPress: () => pickPhotos(MAX_PHOTO_COUNT).then(addPhotos, reportPickFailure),
            },
            {
              icon: 'camera-outline',
              label: t('files.takePhoto'),
              onPress: async () => setCameraState((await requestCameraAccess()) ? 'open' : 'denied'),
            },
          ]}
        />
      )}
    </>
  );
}
