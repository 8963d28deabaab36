import { StyleSheet, View } from 'react-native';

import { isTransientError } from '@/api/errors';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { colors, radii } from '@/constants/theme';
import type { Upload } from '@/data/upload-mutations';

/** The progress or the failure of an upload. Renders nothing otherwise. */
export function UploadStatus({ upload }: { upload: Upload }) {
  const { isPending, error, file, progress, retryUpload } = upload;
  if (error) {
    return (
      <Column>
        <ErrorNotice error={error} />
        {isTransientError(error) && (
          <TextButton icon="refresh" label="Retry upload" onPress={retryUpload} />
        )}
      </Column>
    );
  }
  if (!isPending || !file) return null;

  const percent = Math.round(progress * 100);
  return (
    <Column
      gap="xs"
      role="progressbar"
      aria-label={`Uploading ${file.name}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      accessible
    >
      <Text variant="small" color="secondaryText" numberOfLines={1}>
        Uploading, {percent}% · {file.name}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.divider },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
});
