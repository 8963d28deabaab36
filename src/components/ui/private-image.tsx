import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState } from 'react';

import { useAccount } from '@/data/account-context';

type PrivateImageProps = Omit<ImageProps, 'source' | 'alt'> & {
  /** A file's `url`, as the server sent it. */
  url: string;
  size: 'full' | 'thumbnail';
  label: string;
};

/** An image that needs the bearer token. It is cached in memory only, never on disk. */
export function PrivateImage({ url, size, label, ...props }: PrivateImageProps) {
  const { api, services } = useAccount();
  const [authorization, setAuthorization] = useState(() => ({
    accessToken: api.getAccessToken(),
    isRefreshed: false,
  }));
  const { accessToken, isRefreshed } = authorization;
  const uri = `${services.apiUrl}${url}?size=${size}`;
  const source = useMemo(
    () => ({ uri, headers: { Authorization: `Bearer ${accessToken}` } }),
    [uri, accessToken],
  );

  // expo-image reports no HTTP status, so any failure gets one retry with a new token.
  function retryWithNewToken() {
    if (isRefreshed) return;
    api.refreshAccessToken(accessToken).then(
      (newToken) => setAuthorization({ accessToken: newToken, isRefreshed: true }),
      () => undefined,
    );
  }

  return (
    <Image
      source={source}
      cachePolicy="memory"
      accessibilityLabel={label}
      onError={retryWithNewToken}
      {...props}
    />
  );
}
