import type { CredentialDocument } from '@loupe/domain/profile/schemas';
import { formatDate } from '@loupe/domain/time/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Avatar } from '@/components/ui/avatar';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useOfflineRefusal } from '@/data/network';
import { useProfile } from '@/data/profile';
import { useOpenPdf, useRemoveDocument } from '@/data/profile-documents';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

import { REVIEW_WARNING } from './review-warning';

type DocumentProps = { document: CredentialDocument };

export function DocumentRow({ document }: DocumentProps) {
  const { fileName, fileUrl, contentType, uploadedAt } = document;
  const openPdf = useOpenPdf(document);
  const [overlay, setOverlay] = useState<'viewer' | 'removal' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const isTextLarge = useIsTextLarge();
  const isImage = contentType.startsWith('image/');
  const caption = openPdf.isPending ? 'Opening…' : `Added ${formatDate(uploadedAt)}`;

  return (
    <Row>
      <Touchable
        aria-label={`View ${fileName}, ${caption}`}
        disabled={openPdf.isPending}
        onPress={() => (isImage ? setOverlay('viewer') : openPdf.mutate())}
        style={styles.file}
      >
        {!isTextLarge && <Avatar icon={isImage ? 'image-outline' : 'document-text-outline'} />}
        <Column fill>
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Remove ${fileName}`}
        variant="plain"
        onPress={() => setOverlay('removal')}
      />
      {overlay === 'viewer' && <PhotoViewer urls={[fileUrl]} onClose={closeOverlay} />}
      {overlay === 'removal' && <RemovalDialog document={document} onClose={closeOverlay} />}
    </Row>
  );
}

function RemovalDialog({ document, onClose }: DocumentProps & { onClose: () => void }) {
  const { status } = useProfile();
  const removal = useRemoveDocument(document.id);
  const offlineRefusal = useOfflineRefusal('remove it');
  const effect = `${document.fileName} will be deleted.`;
  return (
    <Dialog
      title="Remove this document?"
      message={status === 'approved' ? `${effect}\n\n${REVIEW_WARNING}` : effect}
      confirmButton={{
        label: 'Remove',
        variant: 'danger',
        refusal: offlineRefusal,
        isLoading: removal.isPending,
        onPress: () => removal.mutate(undefined, { onSettled: onClose }),
      }}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
