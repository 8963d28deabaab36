import { formatPhone } from '@loupe/domain/auth/phone';

import { ProfileImage } from '@/components/profile/profile-image';
import { ProfileStatusNotice } from '@/components/profile/profile-status-notice';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

export function ProfileCard() {
  const { name, specialization, phone, photoUrl } = useProfile();
  const isTextLarge = useIsTextLarge();
  return (
    <Card>
      <Row gap="lg">
        {!isTextLarge && <ProfileImage kind="photo" url={photoUrl} />}
        <Column fill>
          <Text variant="heading" numberOfLines={3}>
            {name || 'Welcome to Loupe'}
          </Text>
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
