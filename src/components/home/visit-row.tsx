import type { Booking } from '@loupe/domain/bookings/schemas';
import { isolateName } from '@loupe/domain/patients/format';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { formatDayAndTime, formatTime } from '@loupe/domain/time/format';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { getAttentionTag } from '@/components/bookings/booking-tags';
import { NotSentTag } from '@/components/chat/not-sent-tag';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Tag, type TagProps } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useUnreadCount } from '@/data/chat/unread';
import { useClock, useToday } from '@/hooks/use-clock';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

const OUTCOME_TAGS: Partial<Record<Booking['status'], TagProps>> = {
  completed: { label: 'Done', tone: 'good', icon: 'checkmark' },
  no_show: { label: 'No-show' },
};

export function VisitRow({ visit }: { visit: Booking }) {
  const { id, patient, slot, status } = visit;
  const today = useToday();
  const unreadCount = useUnreadCount(id);
  const isTextLarge = useIsTextLarge();
  const tag = useClock(({ now }) => getAttentionTag(visit, now)) ?? OUTCOME_TAGS[status];
  const time =
    getInstantDate(slot.start) === today
      ? formatTime(slot.start)
      : formatDayAndTime(slot.start, today);

  return (
    <Touchable onPress={() => router.navigate(`/bookings/${id}`)}>
      <Row gap="md" style={styles.row}>
        {!isTextLarge && <Avatar name={patient.firstName} />}
        <Column fill>
          <Row wrap gap="xs">
            <Text variant="subheading" numberOfLines={2} style={styles.name}>
              {isolateName(patient.firstName)}, {patient.age}
            </Text>
            {tag && <Tag {...tag} />}
            {unreadCount > 0 && (
              <Tag label={`${unreadCount} new`} tone="accent" icon="chatbubble" />
            )}
            <NotSentTag channelId={visit.chatChannelId} />
          </Row>
          <Text variant="small" color="secondaryText" numberOfLines={1}>
            {time} · {visit.concern}
          </Text>
        </Column>
        {!tag && <Icon name="chevron-forward" size={18} color="secondaryText" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  name: { flexGrow: 1 },
});
