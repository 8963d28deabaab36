import { checkContentLimits } from '@loupe/domain/prescriptions/editing';
import { checkHasTreatment } from '@loupe/domain/prescriptions/rules';
import { type Template, treatmentSchema } from '@loupe/domain/prescriptions/schemas';

import { Divider } from '@/components/ui/divider';
import { FormSheet } from '@/components/ui/form-sheet';
import { Heading } from '@/components/ui/heading';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { useDraft } from '@/data/prescriptions/draft-hooks';
import { useCreateTemplate, usePrescriptionLibrary } from '@/data/prescriptions/library';

import { TemplateNameForm } from './template-name-form';
import { TemplateRow } from './template-row';

type TemplatesSheetProps = {
  bookingId: string;
  onApply: (template: Template) => void;
  onClose: () => void;
};

export function TemplatesSheet({ bookingId, onApply, onClose }: TemplatesSheetProps) {
  const content = useDraft(bookingId, (draft) => draft.content);
  const library = usePrescriptionLibrary();
  const create = useCreateTemplate();
  const refusal = checkHasTreatment(content) ?? checkContentLimits(content);

  return (
    <FormSheet title="Templates" onClose={onClose}>
      {refusal ? (
        <Notice title="This prescription can't be a template yet" body={refusal.message} />
      ) : (
        <TemplateNameForm
          label="Save this prescription as"
          hint="Keeps the diagnosis, medicines, advice and investigations. Notes and dates are left out."
          submitLabel="Save template"
          onSubmit={(name) => create.mutateAsync({ ...treatmentSchema.parse(content), name })}
        />
      )}
      <Divider />
      <Heading title="Your templates" variant="subheading" />
      <QueryView query={library} skeleton={['row', 'row']}>
        {({ templates }) =>
          templates.length === 0 ? (
            <Text color="secondaryText">
              None yet. Each one you save appears at the top of the editor.
            </Text>
          ) : (
            templates.map((template) => (
              <TemplateRow
                key={template.id}
                template={template}
                onApply={() => onApply(template)}
              />
            ))
          )
        }
      </QueryView>
    </FormSheet>
  );
}
