import {
  DOCUMENT_KIND_NAMES,
  type DocumentKind,
  documentKindSchema,
} from '@loupe/domain/profile/schemas';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Heading } from '@/components/ui/heading';
import { Notice } from '@/components/ui/notice';
import { RefusalNote } from '@/components/ui/refusal-note';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { UploadStatus } from '@/components/ui/upload-status';
import { useOfflineRefusal } from '@/data/network';
import { useProfile } from '@/data/profile';
import { useDocumentUpload } from '@/data/profile-documents';
import type { PickFile } from '@/data/upload-mutations';
import { pickDocument } from '@/lib/document-picker';
import { pickImage } from '@/lib/image-picker';

import { DocumentRow } from './document-row';
import { REVIEW_WARNING } from './review-warning';

const FILE_LIMITS = 'A PDF or an image, up to 10 MB.';

export function DocumentsSection() {
  return (
    <Card>
      <Column>
        <Heading title="Documents" variant="subheading" />
        <Text variant="small" color="secondaryText">
          {FILE_LIMITS} Only you and our reviewers see them.
        </Text>
      </Column>
      {documentKindSchema.options.map((kind) => (
        <DocumentGroup key={kind} kind={kind} />
      ))}
    </Card>
  );
}

function DocumentGroup({ kind }: { kind: DocumentKind }) {
  const documents = useProfile().documents.filter((document) => document.kind === kind);
  const upload = useDocumentUpload(kind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const kindName = DOCUMENT_KIND_NAMES[kind];
  const addLabel = `Add ${kindName.toLowerCase()}`;

  function startUpload(pickFile: PickFile) {
    setIsSheetOpen(false);
    upload.startUpload(pickFile);
  }

  return (
    <Column gap="sm">
      <Divider />
      <Row>
        <Column fill>
          <Text weight="semibold">{kindName}</Text>
          <Text variant="caption" color="secondaryText">
            {kind === 'license' ? 'Required' : 'Optional'}
          </Text>
        </Column>
        <TextButton
          icon="add"
          label="Add"
          aria-label={addLabel}
          disabled={upload.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
      <UploadStatus upload={upload} />
      {isSheetOpen && (
        <Sheet title={addLabel} subtitle={FILE_LIMITS} onClose={() => setIsSheetOpen(false)}>
          <SourceButtons onSelect={startUpload} />
        </Sheet>
      )}
    </Column>
  );
}

function SourceButtons({ onSelect }: { onSelect: (pickFile: PickFile) => void }) {
  const { status } = useProfile();
  const offlineRefusal = useOfflineRefusal('upload');
  const isOffline = offlineRefusal !== null;
  return (
    <>
      {status === 'approved' && (
        <Notice
          tone="caution"
          icon="warning"
          title="This starts a new review"
          body={REVIEW_WARNING}
        />
      )}
      <RefusalNote refusal={offlineRefusal} />
      <Button
        label="Choose a file"
        icon="document-outline"
        disabled={isOffline}
        onPress={() => onSelect(pickDocument)}
      />
      <Button
        label="Choose a photo"
        icon="image-outline"
        variant="secondary"
        disabled={isOffline}
        onPress={() => onSelect(pickImage)}
      />
    </>
  );
}
