import type { Booking } from '@loupe/domain/bookings/schemas';
import { getChatPath } from '@loupe/domain/chat/routes';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';

type ChosenPhotoProps = { booking: Booking; uri: string; onRemove: () => void };

/** A chosen photo waits for Send, because one sent to the wrong patient cannot be taken back. */
export function ChosenPhoto({ booking, uri, onRemove }: ChosenPhotoProps) {
  return (
    <Row gap="md">
      <Image
        source={uri}
        cachePolicy="none"
        accessibilityLabel="Chosen photo"
        style={styles.image}
      />
      <Column fill>
        <Text variant="small" color="secondaryText" numberOfLines={2}>
          Ready to send to {booking.patient.firstName}
        </Text>
      </Column>
      <IconButton icon="close" label="Remove photo" variant="plain" onPress={onRemove} />
      <LeaveGuard
        screenPath={getChatPath(booking.id)}
        title="Leave without sending?"
        message="The photo that you chose has not been sent."
        confirmLabel="Leave chat"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { width: 72, height: 72, borderRadius: radii.field },
});
