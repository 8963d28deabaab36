import { BookingList } from '@/components/bookings/booking-list';
import { TabScreen } from '@/components/ui/tab-screen';

export default function HomeRoute() {
  return (
    <TabScreen title="Home">
      <BookingList segment="upcoming" />
    </TabScreen>
  );
}
