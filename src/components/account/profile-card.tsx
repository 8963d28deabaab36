import { formatPhone } from '@loupe/domain/auth/phone';

import { ProfileStatusNotice } from '@/components/profile/profile-status-notice';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';

export function ProfileCard() {
  const { name, specialization, phone } = useProfile();
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={name} />
        <Column fill>
          <Text variant="heading">{name || 'Welcome to Loupe'}</Text>
          {specialization ? <Text color="secondaryText">{specialization}</Text> : null}
          <Text variant="small" color="secondaryText">
            {formatPhone(phone)}
          </Text>
        </Column>
      </Row>
      <ProfileStatusNotice />
    </Card>
  );
}
