import type { Refusal } from '@loupe/domain/api/refusal';
import {
  getMainAction,
  listOtherActions,
  type VisitAction,
} from '@loupe/domain/bookings/next-step';
import { checkComplete, checkJoin } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { checkOpenChat } from '@loupe/domain/chat/rules';
import { checkPrescribe } from '@loupe/domain/prescriptions/rules';
import { getInstantDate } from '@loupe/domain/time/calendar';
import { router } from 'expo-router';

import { Button, type ButtonProps } from '@/components/ui/button';
import { RefusalNote } from '@/components/ui/refusal-note';
import { Column, Row } from '@/components/ui/stack';
import { useUnreadCount } from '@/data/chat/unread';
import { useOfflineRefusal } from '@/data/network';
import { useProfile } from '@/data/profile';
import { useClock, useToday } from '@/hooks/use-clock';

import { NextPatientButton } from './next-patient-button';

type VisitActionsProps = { booking: Booking; onComplete: () => void };
type ActionButton = Pick<ButtonProps, 'label' | 'icon' | 'accessibilityLabel' | 'onPress'> & {
  refusal: Refusal | null;
};

/** Chat and the likeliest next action, for the screen's footer. */
export function MainVisitActions(props: VisitActionsProps) {
  const { id, status, slot } = props.booking;
  const today = useToday();
  const buttons = useActionButtons(props);
  const mainAction = getMainAction(props.booking);
  const mainButton = mainAction && buttons[mainAction];
  const isOver = status === 'completed' || status === 'no_show';
  const isDoneToday = !mainButton && isOver && getInstantDate(slot.start) === today;

  return (
    <>
      <RefusalNote refusal={mainButton?.refusal} />
      <Row wrap>
        <Button
          {...toButtonProps(buttons.chat)}
          variant="secondary"
          fill={!mainButton && !isDoneToday}
        />
        {mainButton && <Button {...toButtonProps(mainButton)} fill />}
        {isDoneToday && <NextPatientButton afterBookingId={id} />}
      </Row>
    </>
  );
}

/** The actions that are not in the footer, and why any of them is disabled. */
export function OtherVisitActions(props: VisitActionsProps) {
  const allButtons = useActionButtons(props);
  const actions = useClock(({ now }) => listOtherActions(props.booking, now));
  const buttons = actions.map((action) => allButtons[action]);
  if (buttons.length === 0) return null;

  return (
    <Column gap="sm">
      <Row wrap>
        {buttons.map((button) => (
          <Button
            key={button.label}
            {...toButtonProps(button)}
            variant="secondary"
            size="compact"
            fill
          />
        ))}
      </Row>
      {buttons.map(({ label, refusal }) => (
        <RefusalNote key={label} refusal={refusal} />
      ))}
    </Column>
  );
}

/** Buttons in a row share one area for their refusals, so each is only marked as disabled. */
function toButtonProps({ refusal, ...props }: ActionButton): ButtonProps {
  return { ...props, disabled: refusal !== null };
}

function useActionButtons({
  booking,
  onComplete,
}: VisitActionsProps): Record<VisitAction, ActionButton> {
  const { status } = useProfile();
  const unreadCount = useUnreadCount(booking.id);
  const joinRefusal = useClock(({ now }) => checkJoin(booking, now));
  const completeRefusal = useClock(({ now }) => checkComplete(booking, now));
  const prescribeRefusal = useClock(({ now }) => checkPrescribe(booking, status, now));
  const offlineJoinRefusal = useOfflineRefusal('join the call');
  const offlineCompleteRefusal = useOfflineRefusal('complete this visit');
  const openScreen = (name: string) => router.navigate(`/bookings/${booking.id}/${name}`);

  return {
    chat: {
      label: unreadCount > 0 ? `Chat · ${unreadCount}` : 'Chat',
      accessibilityLabel: unreadCount > 0 ? `Chat, ${unreadCount} unread` : 'Chat',
      icon: unreadCount > 0 ? 'chatbubble-ellipses' : 'chatbubble-outline',
      refusal: checkOpenChat(booking),
      onPress: () => openScreen('chat'),
    },
    join: {
      label: 'Join call',
      icon: 'videocam',
      refusal: joinRefusal ?? offlineJoinRefusal,
      onPress: () => openScreen('call'),
    },
    complete: {
      label: 'Mark complete',
      refusal: completeRefusal ?? offlineCompleteRefusal,
      onPress: onComplete,
    },
    prescribe: {
      label: 'Write prescription',
      refusal: prescribeRefusal,
      onPress: () => openScreen('prescription'),
    },
  };
}
