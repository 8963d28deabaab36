import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'notifications',
  good: 'checkmark-circle',
  caution: 'time',
  bad: 'alert-circle',
};

type NoticeProps = PropsWithChildren<{
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconName;
}>;

/** A message that stays in the page, such as a status or a form's error. */
export function Notice({ title, body, tone = 'neutral', icon, children }: NoticeProps) {
  const { text, fill } = tones[tone];
  return (
    <Row
      role={tone === 'bad' ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={text} />
      <Column fill>
        <Text variant="small" weight="semibold" color={text}>
          {title}
        </Text>
        {body ? (
          <Text variant="small" color={text}>
            {body}
          </Text>
        ) : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.field },
});
