import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

/** Returns the authenticated image source of a `/photos/{id}` path. */
export function useServerPhotoSource(path: string | null): ImageSource | null {
  const { httpClient } = useServices();
  const { token } = useSession();

  return useMemo(() => {
    if (path === null) return null;
    return {
      uri: httpClient.getUri({ url: path }),
      headers: { Authorization: `Bearer ${token}` },
      // The bytes at a path never change, so the cached image stays valid with any token.
      cacheKey: path,
    };
  }, [httpClient, path, token]);
}
