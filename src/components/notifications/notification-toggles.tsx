import type { NotificationSettings } from '@loupe/domain/notifications/schemas';

import { ListCard } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { RefusalNote } from '@/components/ui/refusal-note';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useIsOnline, useOfflineRefusal } from '@/data/network';
import { useSaveNotificationSettings } from '@/data/notification-settings';

import { PermissionNotice } from './permission-notice';

type SettingName = keyof NotificationSettings;

const LABELS: Record<SettingName, { title: string; subtitle: string }> = {
  requestSms: { title: 'Text me new requests', subtitle: 'At most one in 15 minutes' },
  visitReminders: { title: 'Visit reminders', subtitle: '10 minutes before each visit' },
  bookingAlerts: { title: 'Bookings', subtitle: 'Requests, changes, arrivals' },
  messageAlerts: { title: 'Messages', subtitle: 'Chats with patients' },
  payoutAlerts: { title: 'Payouts', subtitle: 'Withdrawals and refunds' },
};

export function NotificationToggles({ settings }: { settings: NotificationSettings }) {
  return (
    <>
      <RefusalNote refusal={useOfflineRefusal('change your notifications')} />
      <Heading title="When Loupe is closed" />
      <PermissionNotice />
      <ListCard>
        <Toggle name="requestSms" settings={settings} />
        <Toggle name="visitReminders" settings={settings} />
      </ListCard>
      <Heading title="Alerts in the app" />
      <ListCard>
        <Toggle name="bookingAlerts" settings={settings} />
        <Toggle name="messageAlerts" settings={settings} />
        <Toggle name="payoutAlerts" settings={settings} />
      </ListCard>
      <Text variant="caption" color="secondaryText">
        What you turn off is still listed under the bell. Account alerts are always on.
      </Text>
    </>
  );
}

function Toggle({ name, settings }: { name: SettingName; settings: NotificationSettings }) {
  const { mutate, isPending, variables } = useSaveNotificationSettings();
  const pendingValue = isPending ? variables[name] : undefined;
  return (
    <SwitchRow
      {...LABELS[name]}
      isOn={pendingValue ?? settings[name]}
      disabled={!useIsOnline()}
      onChange={(isOn) => mutate({ [name]: isOn })}
    />
  );
}
