import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/services';

/** Fills its parent. It draws nothing while `url` is missing, loading or failed, so a placeholder beneath shows. */
export function CoverImage({ url, onLoad }: { url: string | null; onLoad?: () => void }): ReactNode {
  const { baseUrl } = useServices().api;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (url === null || url === failedUrl) return null;

  const isBackendPath = url.startsWith('/');
  if (isBackendPath && baseUrl === null) return null;
  return (
    <Image
      testID="cover-image"
      alt=""
      source={{ uri: isBackendPath ? baseUrl + url : url }}
      recyclingKey={url}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
      onError={() => setFailedUrl(url)}
    />
  );
}
