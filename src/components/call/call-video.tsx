import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { colors, radii } from '@/constants/theme';
import { useAccount } from '@/data/account-context';
import type { CallState } from '@/data/call/types';

export function RemoteVideo({ state: { remoteStream, remoteMedia } }: { state: CallState }) {
  const { StreamView } = useAccount().services.callMedia;
  if (!remoteStream) return null;
  return (
    <View accessible role="img" aria-label="Patient's video" style={StyleSheet.absoluteFill}>
      {/* It stays mounted while the camera is off, because in a browser it plays the audio. */}
      <StreamView stream={remoteStream} />
      {!remoteMedia.isCameraOn && <View style={styles.cover} />}
    </View>
  );
}

export function LocalPreview({ state: { localStream, localMedia, facing } }: { state: CallState }) {
  const { StreamView } = useAccount().services.callMedia;
  const isFrontCamera = facing === 'user';
  const cameraLabel = isFrontCamera ? 'Your front camera' : 'Your back camera';
  return (
    <View
      accessible
      role="img"
      aria-label={localMedia.isCameraOn ? cameraLabel : 'Your camera is off'}
      style={styles.preview}
    >
      {localStream && localMedia.isCameraOn ? (
        <StreamView stream={localStream} isLocal isMirrored={isFrontCamera} />
      ) : (
        <Icon name="videocam-off" size={24} color="outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, backgroundColor: colors.stage },
  preview: {
    width: 96,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.secondaryText,
    backgroundColor: colors.text,
  },
});
