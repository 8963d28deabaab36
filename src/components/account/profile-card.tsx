import { formatPhone } from '@loupe/domain/auth/phone';
import { StyleSheet, View } from 'react-native';

import { ProfileStatusNotice } from '@/components/profile/profile-status-notice';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { PrivateImage } from '@/components/ui/private-image';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';
import { useProfile } from '@/data/profile';

export function ProfileCard() {
  const { name, specialization, phone, photoUrl } = useProfile();
  return (
    <Card>
      <Row gap="lg">
        <View style={styles.photo}>
          {photoUrl ? (
            <PrivateImage
              url={photoUrl}
              size="thumbnail"
              label="Your photo"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name="person" size={28} color="accentDark" />
          )}
        </View>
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

const styles = StyleSheet.create({
  photo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
});
