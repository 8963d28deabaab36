import { PhotoPager } from '@/components/gestures/gesture-views';

import { PhotoModal } from './photo-modal';

type PhotoViewerProps = { urls: string[]; initialIndex?: number; onClose: () => void };

/** Shows photos full screen for as long as it is rendered. */
export function PhotoViewer({ urls, initialIndex, onClose }: PhotoViewerProps) {
  return (
    <PhotoModal title={urls.length === 1 ? 'Photo' : 'Photos'} onClose={onClose}>
      <PhotoPager urls={urls} initialIndex={initialIndex} />
    </PhotoModal>
  );
}
