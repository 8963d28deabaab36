import type { Template } from '@loupe/domain/prescriptions/schemas';
import { useState } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { useOfflineRefusal } from '@/data/network';
import { useDeleteTemplate, useRenameTemplate } from '@/data/prescriptions/library';

import { TemplateNameForm } from './template-name-form';

type TemplateRowProps = { template: Template; onApply: () => void };

export function TemplateRow({ template: { id, name, medicines }, onApply }: TemplateRowProps) {
  const rename = useRenameTemplate(id);
  const deletion = useDeleteTemplate(id);
  const offlineRefusal = useOfflineRefusal('delete it');
  const [action, setAction] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const endAction = () => setAction(null);

  return (
    <Column gap="sm">
      <Row gap="xs">
        <Column fill>
          <ListRow
            title={name}
            subtitle={medicines.map((line) => line.name).join(', ') || 'Advice only'}
            maxSubtitleLines={2}
            leading={<Avatar icon="bookmark-outline" />}
            trailing={false}
            onPress={onApply}
          />
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Rename or delete ${name}`}
          variant="plain"
          aria-expanded={action !== null}
          onPress={() => setAction(action ? null : 'menu')}
        />
      </Row>
      {action === 'menu' && (
        <Row wrap>
          <Chip
            label="Rename"
            aria-label={`Rename ${name}`}
            icon="pencil"
            onPress={() => setAction('rename')}
          />
          <Chip
            label="Delete"
            aria-label={`Delete ${name}`}
            icon="trash-outline"
            onPress={() => setAction('delete')}
          />
        </Row>
      )}
      <ErrorNotice error={deletion.error} />
      {action === 'rename' && (
        <TemplateNameForm
          label="New name"
          initialName={name}
          submitLabel="Rename"
          onSubmit={(newName) => rename.mutateAsync({ name: newName }, { onSuccess: endAction })}
        />
      )}
      {action === 'delete' && (
        <Dialog
          title={`Delete “${name}”?`}
          message="Prescriptions that you wrote from it stay as they are."
          onCancel={endAction}
          confirmButton={{
            label: 'Delete template',
            variant: 'danger',
            refusal: offlineRefusal,
            isLoading: deletion.isPending,
            onPress: () => deletion.mutate(undefined, { onSettled: endAction }),
          }}
        />
      )}
    </Column>
  );
}
