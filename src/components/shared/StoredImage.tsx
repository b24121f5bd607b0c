import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import type { DownloadFileData } from '@/services/api';
import { client } from '@/services/api/generated/client.gen';
import { API_URL, getAuthorizationHeaders } from '@/services/api/http-client';

interface StoredImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  fileKey: string;
  variant?: 'thumbnail' | 'original';
  /** Leave empty when the text beside the image names it. */
  alt?: string;
}

/** An uploaded image, fetched with the session token and cached on the device. A failed one loads again on reconnection. */
export function StoredImage({ fileKey, variant = 'thumbnail', alt = '', ...imageProps }: StoredImageProps) {
  const source = useMemo(() => {
    const request: DownloadFileData = { url: '/files/{key}', path: { key: fileKey }, query: { variant } };
    return { uri: client.buildUrl({ ...request, baseURL: API_URL }), headers: getAuthorizationHeaders() };
  }, [fileKey, variant]);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!hasFailed) return;
    return onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      setHasFailed(false);
      setRetryCount((count) => count + 1);
    });
  }, [hasFailed]);

  return (
    <Image
      key={retryCount}
      {...imageProps}
      source={source}
      accessibilityLabel={alt}
      recyclingKey={fileKey}
      cachePolicy="memory-disk"
      onError={() => setHasFailed(true)}
    />
  );
}
