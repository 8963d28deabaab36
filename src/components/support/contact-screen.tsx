import { zodResolver } from '@hookform/resolvers/zod';
import { TICKET_CATEGORIES, ticketInputSchema } from '@loupe/domain/support/schemas';
import { Redirect } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Row } from '@/components/ui/stack';
import { StackScreen } from '@/components/ui/stack-screen';
import { useOfflineRefusal } from '@/data/network';
import { useCreateTicket } from '@/data/support';
import { NEW_TICKET_DRAFT_ID } from '@/data/support-drafts';
import { useUploadRefusal } from '@/data/upload-mutations';

import { ScreenshotField } from './screenshot-field';
import { useSupportDraft } from './use-support-draft';

export function ContactScreen() {
  const createTicket = useCreateTicket();
  const uploadRefusal = useUploadRefusal();
  const offlineRefusal = useOfflineRefusal('send this');
  const { control, handleSubmit, reset, subscribe } = useForm({
    resolver: zodResolver(ticketInputSchema),
    defaultValues: { category: '', subject: '', message: '', attachmentUrl: null },
  });
  useSupportDraft(NEW_TICKET_DRAFT_ID, { reset, subscribe });
  const submitForm = handleSubmit((values) => createTicket.mutate(values));

  if (createTicket.data) return <Redirect href={`/help/tickets/${createTicket.data.id}`} />;
  return (
    <StackScreen
      title="Contact support"
      footer={
        <>
          <ErrorNotice error={createTicket.error} />
          <Button
            label="Send ticket"
            refusal={offlineRefusal ?? uploadRefusal}
            isLoading={createTicket.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ScrollBody>
        <Controller
          control={control}
          name="category"
          render={({ field, fieldState }) => (
            <Field label="Category" error={fieldState.error?.message}>
              <Row wrap role="radiogroup" aria-label="Category">
                {TICKET_CATEGORIES.map((category) => (
                  <Chip
                    key={category}
                    label={category}
                    isSelected={field.value === category}
                    onPress={() => field.onChange(category)}
                  />
                ))}
              </Row>
            </Field>
          )}
        />
        <FormTextField
          control={control}
          name="subject"
          label="Subject"
          readOnly={createTicket.isPending}
        />
        <FormTextField
          control={control}
          name="message"
          label="Message"
          hint="Name a visit by its date and time, not by the patient."
          readOnly={createTicket.isPending}
          multiline
          style={styles.message}
        />
        <Controller
          control={control}
          name="attachmentUrl"
          render={({ field }) => <ScreenshotField url={field.value} onChange={field.onChange} />}
        />
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 160 },
});
