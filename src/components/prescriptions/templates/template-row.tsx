import type { Template } from '@loupe/domain/prescriptions/schemas';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOfflineRefusal } from '@/data/network';
import { useDeleteTemplate, useRenameTemplate } from '@/data/prescriptions/library';

import { TemplateNameForm } from './template-name-form';

export function TemplateRow({ template: { id, name, medicines } }: { template: Template }) {
  const rename = useRenameTemplate(id);
  const deletion = useDeleteTemplate(id);
  const offlineRefusal = useOfflineRefusal('delete it');
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);
  const endAction = () => setAction(null);

  return (
    <Column gap="sm">
      <Row gap="xs">
        <Column fill>
          <Text weight="semibold">{name}</Text>
          <Text variant="small" color="secondaryText" numberOfLines={2}>
            {medicines.map((line) => line.name).join(', ') || 'Advice only'}
          </Text>
        </Column>
        <IconButton
          icon="pencil"
          label={`Rename ${name}`}
          variant="plain"
          aria-expanded={action === 'rename'}
          onPress={() => setAction(action === 'rename' ? null : 'rename')}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete ${name}`}
          variant="plain"
          onPress={() => setAction('delete')}
        />
      </Row>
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
