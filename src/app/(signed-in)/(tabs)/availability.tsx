import { TabScreen } from '@/components/ui/tab-screen';

export default function AvailabilityRoute() {
  return <TabScreen title="Availability" />;
}
