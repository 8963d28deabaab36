import { checkApproved } from '@loupe/domain/profile/rules';
import { formatTimeZone } from '@loupe/domain/profile/time-zones';

import { AvailabilityEditor } from '@/components/availability/availability-editor';
import { AvailabilityLock } from '@/components/availability/availability-lock';
import { TabScreen } from '@/components/ui/tab-screen';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';

export default function AvailabilityRoute() {
  const { status, slotMinutes, timeZone } = useProfile();
  const refusal = checkApproved(status, 'set your hours');
  return (
    <TabScreen
      title="Availability"
      subtitle={
        !refusal && (
          <Text variant="small" color="secondaryText">
            {slotMinutes}-minute visits · {formatTimeZone(timeZone)} time
          </Text>
        )
      }
    >
      {refusal ? <AvailabilityLock refusal={refusal} /> : <AvailabilityEditor />}
    </TabScreen>
  );
}
