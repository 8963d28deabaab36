import {
  DOCUMENT_KIND_NAMES,
  type DocumentKind,
  documentKindSchema,
} from '@loupe/domain/profile/schemas';
import { useState } from 'react';

import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { UploadStatus } from '@/components/uploads/upload-status';
import { useProfile } from '@/data/profile';
import { useDocumentUpload } from '@/data/profile-documents';
import type { PickFile } from '@/data/upload-mutations';

import { DocumentRow } from './document-row';
import { DocumentSourceSheet } from './document-source-sheet';
import { SectionCard } from './section-card';

const FILE_LIMITS = 'A PDF or an image, up to 10 MB.';

export function DocumentsSection() {
  return (
    <SectionCard
      title="Documents"
      description={`${FILE_LIMITS} Only you and our reviewers see them.`}
    >
      {documentKindSchema.options.map((kind) => (
        <DocumentGroup key={kind} kind={kind} />
      ))}
    </SectionCard>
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
        <DocumentSourceSheet
          title={addLabel}
          subtitle={FILE_LIMITS}
          onSelect={startUpload}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
