import { formatPatient } from '@loupe/domain/patients/format';
import { useLocalSearchParams } from 'expo-router';

import { CompleteButton } from '@/components/bookings/complete-button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { PrivateImage } from '@/components/ui/private-image';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Row } from '@/components/ui/stack';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useBooking } from '@/data/bookings';

export default function BookingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBooking(id);
  return (
    <StackScreen
      title={query.data ? formatPatient(query.data.patient) : 'Booking'}
      footer={query.data && <CompleteButton booking={query.data} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {({ concern, photoUrls }) => (
            <Card>
              <Heading title="Concern" variant="subheading" />
              <Text>{concern}</Text>
              <Row wrap>
                {photoUrls.map((url, index) => (
                  <PrivateImage
                    key={url}
                    url={url}
                    size="thumbnail"
                    label={`Photo ${index + 1}`}
                    style={{ width: 96, height: 96 }}
                  />
                ))}
              </Row>
            </Card>
          )}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
