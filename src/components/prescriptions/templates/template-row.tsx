import type { Template } from '@loupe/domain/prescriptions/schemas';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Icon } from '@/components/ui/icon';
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
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);
  const endAction = () => setAction(null);

  return (
    <Column gap="sm">
      <Row gap="xs">
        <Column fill>
          <ListRow
            title={name}
            subtitle={medicines.map((line) => line.name).join(', ') || 'Advice only'}
            trailing={<Icon name="add-circle-outline" size={24} color="accent" />}
            onPress={onApply}
          />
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
