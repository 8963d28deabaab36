import { useQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import type * as Chunk from './chunk';

/** Unlike `React.lazy`, a query repeats a failed download, and resumes it on reconnection. */
function useChunk(): typeof Chunk | undefined {
  return useQuery({
    queryKey: ['gesture-views'],
    queryFn: () => import('./chunk'),
    staleTime: 'static',
    networkMode: 'offlineFirst',
    retry: true,
    meta: { isTransient: true },
  }).data;
}

/** Downloads the views in the background, so that they also open after the connection drops. */
export function GestureViewPrefetch() {
  useChunk();
  return null;
}

export function PhotoPager(props: ComponentProps<typeof Chunk.PhotoPager>) {
  const chunk = useChunk();
  return chunk && <chunk.PhotoPager {...props} />;
}

export function SheetPanel(props: ComponentProps<typeof Chunk.SheetPanel>) {
  const chunk = useChunk();
  return chunk && <chunk.SheetPanel {...props} />;
}
