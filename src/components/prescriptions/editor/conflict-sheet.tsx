import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { toDocument } from '@loupe/domain/prescriptions/document/model';
import { findPrescription } from '@loupe/domain/prescriptions/rules';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useAccount } from '@/data/account-context';

import { DocumentBody } from '../document/document-body';
import { useDraftDocument } from '../document/use-draft-document';
import { StateTag } from '../state-tag';

type ConflictSheetProps = { booking: BookingDetail; onClose: () => void };

/** Shows both versions of a draft in full, because choosing one discards the other. */
export function ConflictSheet({ booking, onClose }: ConflictSheetProps) {
  const { drafts } = useAccount();
  const localDocument = useDraftDocument(booking);
  const serverVersion =
    findPrescription(booking.prescriptions, 'draft') ??
    findPrescription(booking.prescriptions, 'current');

  function keepLocalVersion() {
    drafts.keepLocalVersion(booking);
    onClose();
  }

  function takeServerVersion() {
    drafts.takeServerVersion(booking);
    onClose();
  }

  return (
    <Sheet
      title="Two versions"
      subtitle="The draft that you don't keep is discarded."
      onClose={onClose}
    >
      <Card style={styles.version}>
        <Heading title="On this phone" variant="subheading" />
        <DocumentBody document={localDocument} />
        <Button
          label={
            serverVersion?.state === 'current' ? 'Keep this as a correction' : 'Keep this version'
          }
          variant="tinted"
          onPress={keepLocalVersion}
        />
      </Card>
      <Card style={styles.version}>
        <Heading
          title="On the other device"
          variant="subheading"
          trailing={serverVersion && <StateTag state={serverVersion.state} />}
        />
        {serverVersion ? (
          <DocumentBody document={toDocument(serverVersion)} />
        ) : (
          <Text>It was discarded or voided.</Text>
        )}
        <Button
          label={serverVersion ? 'Keep the other version' : 'Discard it here too'}
          variant="tinted"
          onPress={takeServerVersion}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  version: { borderWidth: 1, borderColor: colors.outline },
});
