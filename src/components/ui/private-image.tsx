import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { useAccount } from '@/data/account-context';

type PrivateImageProps = Omit<ImageProps, 'source' | 'alt'> & {
  /** A file's `url`, as the server sent it. */
  url: string;
  size: 'full' | 'thumbnail';
  label: string;
};

/** An image that needs the bearer token. It is cached in memory only, never on disk. */
export function PrivateImage(props: PrivateImageProps) {
  // The key resets the attempt when a recycled list row shows another file.
  return <AuthorizedImage key={props.url} {...props} />;
}

function AuthorizedImage({ url, size, label, ...props }: PrivateImageProps) {
  const { api, services, socket } = useAccount();
  const [attempt, setAttempt] = useState({ accessToken: api.getAccessToken(), isRetry: false });
  const [hasFailed, setHasFailed] = useState(false);
  const uri = `${services.apiUrl}${url}?size=${size}`;
  const source = useMemo(
    () => ({ uri, headers: { Authorization: `Bearer ${attempt.accessToken}` } }),
    [uri, attempt],
  );

  // expo-image reports no HTTP status, so any failure gets one retry with a new token.
  function handleError() {
    if (attempt.isRetry) return setHasFailed(true);
    api.refreshAccessToken(attempt.accessToken).then(
      (accessToken) => setAttempt({ accessToken, isRetry: true }),
      () => setHasFailed(true),
    );
  }

  useEffect(() => {
    if (!hasFailed) return;
    return socket.addListener('ready', () => {
      setAttempt({ accessToken: api.getAccessToken(), isRetry: false });
      setHasFailed(false);
    });
  }, [api, socket, hasFailed]);

  return (
    <Image
      source={hasFailed ? null : source}
      cachePolicy="memory"
      accessibilityLabel={label}
      onError={handleError}
      {...props}
    />
  );
}
