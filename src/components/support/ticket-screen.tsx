import { zodResolver } from '@hookform/resolvers/zod';
import { checkReply } from '@loupe/domain/support/rules';
import { replyInputSchema, type Ticket } from '@loupe/domain/support/schemas';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useOfflineRefusal } from '@/data/network';
import { useReplyToTicket } from '@/data/support';

import { ContactButton } from './contact-button';
import { TicketStatusTag } from './ticket-status-tag';
import { TicketThread } from './ticket-thread';
import { useSupportForm } from './use-support-form';

const BLANK_REPLY = { text: '' };

type TicketScreenProps = { ticket: Ticket; onRefresh: () => Promise<unknown> };

export function TicketScreen({ ticket, onRefresh }: TicketScreenProps) {
  const reply = useReplyToTicket(ticket);
  const offlineRefusal = useOfflineRefusal('reply');
  const { control, handleSubmit, reset } = useSupportForm(
    ticket.id,
    zodResolver(replyInputSchema),
    BLANK_REPLY,
  );
  const hasText = useWatch({ control, name: 'text', compute: Boolean });
  const submitForm = handleSubmit((body) =>
    reply.mutate(body, { onSuccess: () => reset(BLANK_REPLY) }),
  );

  const refusal = checkReply(ticket, 'practitioner');
  // Text that was being typed when the ticket closed stays, so that it can be copied.
  const hasForm = !refusal || hasText;
  const replyActions = (
    <>
      <ErrorNotice error={reply.error} />
      <Button
        label="Send reply"
        refusal={refusal ?? offlineRefusal}
        isLoading={reply.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <StackScreen
      title="Ticket"
      subtitle={ticket.category}
      actions={<TicketStatusTag status={ticket.status} />}
      footer={hasForm ? replyActions : <ContactButton />}
    >
      <ScrollBody onRefresh={onRefresh}>
        <TicketThread ticket={ticket} />
        {hasForm ? (
          <FormTextField
            control={control}
            name="text"
            label="Your reply"
            readOnly={reply.isPending}
            multiline
          />
        ) : (
          <Notice icon="lock-closed" title={refusal.message} />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
