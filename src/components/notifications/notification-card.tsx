import type { Notification } from '@loupe/domain/notifications/schemas';
import { formatDayAndTime } from '@loupe/domain/time/format';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAccount } from '@/data/account-context';
import { markNotificationRead } from '@/data/notifications';
import { useToday } from '@/hooks/use-clock';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { openPath } from '@/lib/navigation';

const TYPE_ICONS: Record<Notification['type'], IconName> = {
  booking: 'calendar-outline',
  message: 'chatbubble-outline',
  account: 'person-outline',
  payout: 'wallet-outline',
};

export function NotificationCard({ notification }: { notification: Notification }) {
  const { id, type, title, body, targetRoute, read, createdAt } = notification;
  const account = useAccount();
  const isTextLarge = useIsTextLarge();
  const timeText = formatDayAndTime(createdAt, useToday());

  function openTarget() {
    if (!read) markNotificationRead(account, id);
    openPath(targetRoute);
  }

  return (
    <Touchable
      aria-label={`${title}. ${body} ${timeText}${read ? '' : '. Unread'}`}
      onPress={openTarget}
    >
      <Card>
        <Row gap="md" align="flex-start">
          {!isTextLarge && <Avatar icon={TYPE_ICONS[type]} tone={read ? 'neutral' : 'accent'} />}
          <Column gap="xs" fill>
            <Row>
              <Column fill>
                <Text variant="subheading" weight={read ? 'medium' : 'bold'}>
                  {title}
                </Text>
              </Column>
              {!read && <Icon name="ellipse" size={12} color="accent" />}
            </Row>
            <Text variant="small" color={read ? 'secondaryText' : 'text'}>
              {body}
            </Text>
            <Text variant="caption" color="secondaryText">
              {timeText}
            </Text>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
