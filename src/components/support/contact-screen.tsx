import { zodResolver } from '@hookform/resolvers/zod';
import { TICKET_CATEGORIES, ticketInputSchema } from '@loupe/domain/support/schemas';
import { Redirect } from 'expo-router';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormChipField } from '@/components/ui/form-chip-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { UploadGuard } from '@/components/uploads/upload-guard';
import { useOfflineRefusal } from '@/data/network';
import { useCreateTicket } from '@/data/support';
import { NEW_TICKET_DRAFT_ID } from '@/data/support-drafts';
import { useUploadRefusal } from '@/data/upload-mutations';

import { ScreenshotField } from './screenshot-field';
import { useSupportForm } from './use-support-form';

const BLANK_TICKET = { category: '', subject: '', message: '', attachmentUrl: null };

export function ContactScreen() {
  const createTicket = useCreateTicket();
  const uploadRefusal = useUploadRefusal();
  const offlineRefusal = useOfflineRefusal('send this');
  const { control, handleSubmit } = useSupportForm(
    NEW_TICKET_DRAFT_ID,
    zodResolver(ticketInputSchema),
    BLANK_TICKET,
  );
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
      <UploadGuard screenPath="/help/contact" />
      <ScrollBody>
        <FormChipField
          control={control}
          name="category"
          label="Category"
          options={TICKET_CATEGORIES}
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
