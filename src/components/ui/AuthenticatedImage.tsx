import { Image, type ImageProps } from 'expo-image';
import { createContext, use, useMemo, type ReactNode } from 'react';

import { useCachedImageSource } from '@/services/imageCache';

interface ImageAccess {
  baseUrl: string;
  token: string;
}

const ImageAccessContext = createContext<ImageAccess | null>(null);

interface ImageAccessProviderProps {
  baseUrl: string;
  /** The session token, or null when signed out. */
  token: string | null;
  children: ReactNode;
}

export function ImageAccessProvider({
  baseUrl,
  token,
  children,
}: ImageAccessProviderProps): ReactNode {
  const access = useMemo(() => (token === null ? null : { baseUrl, token }), [baseUrl, token]);
  return <ImageAccessContext value={access}>{children}</ImageAccessContext>;
}

interface AuthenticatedImageProps extends Omit<ImageProps, 'source'> {
  /** An API path with a leading slash, such as `/photos/{id}?size=thumbnail`. */
  path: string;
}

/** An API image, cached for offline use. It is transparent until loaded, so put a fallback behind it. */
export function AuthenticatedImage(props: AuthenticatedImageProps): ReactNode {
  const access = use(ImageAccessContext);
  return access && <CachedImage {...props} access={access} />;
}

function CachedImage({
  path,
  access,
  ...imageProps
}: AuthenticatedImageProps & { access: ImageAccess }) {
  const source = useCachedImageSource(access.baseUrl + path, access.token);
  return (
    <Image
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="memory-disk"
      recyclingKey={path}
      transition={150}
      {...imageProps}
      source={source}
    />
  );
}
