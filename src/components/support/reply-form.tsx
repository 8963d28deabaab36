import { zodResolver } from '@hookform/resolvers/zod';
import { checkReply } from '@loupe/domain/support/rules';
import { replyInputSchema, type Ticket } from '@loupe/domain/support/schemas';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { useOfflineRefusal } from '@/data/network';
import { useReplyToTicket } from '@/data/support';

import { useSupportDraft } from './use-support-draft';

export function ReplyForm({ ticket }: { ticket: Ticket }) {
  const reply = useReplyToTicket(ticket);
  const offlineRefusal = useOfflineRefusal('reply');
  const { control, handleSubmit, reset, subscribe, formState } = useForm({
    resolver: zodResolver(replyInputSchema),
    defaultValues: { text: '' },
  });
  const { isDirty } = formState;
  useSupportDraft(ticket.id, { reset, subscribe });
  const submitForm = handleSubmit((body) => reply.mutate(body, { onSuccess: () => reset() }));

  const refusal = checkReply(ticket, 'practitioner');
  // Text that was being typed when the ticket closed stays, so that it can be copied.
  if (refusal && !isDirty) return <Notice title={refusal.message} />;
  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label="Your reply"
        readOnly={reply.isPending}
        multiline
      />
      <ErrorNotice error={reply.error} />
      <Button
        label="Send reply"
        refusal={refusal ?? offlineRefusal}
        isLoading={reply.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
