import { View } from 'react-native';

import { useIsOnline } from '@/data/network';

import { Tag } from './tag';

/** Every screen's header shows this while its content is the last cached copy. */
export function OfflineTag() {
  if (useIsOnline()) return null;
  return (
    <View role="status">
      <Tag label="Offline" tone="caution" icon="cloud-offline-outline" />
    </View>
  );
}
