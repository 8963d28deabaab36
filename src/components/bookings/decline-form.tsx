import { zodResolver } from '@hookform/resolvers/zod';
import { reasonBodySchema } from '@loupe/domain/api/fields';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useDeclineBooking } from '@/data/bookings';
import { useOfflineRefusal } from '@/data/network';

export function DeclineForm({ booking, onDeclined }: { booking: Booking; onDeclined: () => void }) {
  const decline = useDeclineBooking(booking.id);
  const offlineRefusal = useOfflineRefusal('decline');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reasonBodySchema),
    defaultValues: { reason: '' },
  });
  const submitForm = handleSubmit((body) => decline.mutate(body, { onSuccess: onDeclined }));

  return (
    <>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint={`${booking.patient.firstName} sees this and is refunded in full.`}
        multiline
      />
      <Button
        label="Decline and refund"
        variant="danger"
        refusal={offlineRefusal}
        isLoading={decline.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
