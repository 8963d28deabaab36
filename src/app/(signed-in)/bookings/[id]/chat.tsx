import { useLocalSearchParams } from 'expo-router';

import { BookingLoader } from '@/components/bookings/booking-loader';
import { ChatScreen } from '@/components/chat/chat-screen';

export default function ChatRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BookingLoader id={id} title="Chat" skeleton={['bubbles', 'bubbles']}>
      {(booking) => <ChatScreen booking={booking} />}
    </BookingLoader>
  );
}
