import { hasLicense, hasSavedDetails } from '@loupe/domain/profile/rules';
import type { Practitioner } from '@loupe/domain/profile/schemas';
import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';

const BUTTON_LABELS = {
  draft: 'Continue setup',
  pending: 'View profile',
  rejected: 'Fix and resubmit',
};

/** The steps to going live. Renders nothing for an approved or suspended practitioner. */
export function SetupChecklist() {
  const profile = useProfile();
  const { status } = profile;
  if (status === 'approved' || status === 'suspended') return null;

  const steps = listSteps(profile);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <Card>
      <Heading
        title="Steps to go live"
        variant="subheading"
        trailing={<Tag label={`${doneCount} of ${steps.length} done`} />}
      />
      {steps.map(({ title, isDone }) => (
        <Row key={title} gap="md">
          <Column role="img" aria-label={isDone ? 'Done' : 'To do'} accessible>
            <Icon
              name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isDone ? 'good' : 'secondaryText'}
            />
          </Column>
          <Column fill>
            <Text color={isDone ? 'secondaryText' : 'text'}>{title}</Text>
          </Column>
        </Row>
      ))}
      <Button
        label={BUTTON_LABELS[status]}
        variant={status === 'pending' ? 'secondary' : 'primary'}
        onPress={() => router.navigate('/profile')}
      />
    </Card>
  );
}

function listSteps(profile: Practitioner) {
  return [
    { title: 'Fill in your profile', isDone: hasSavedDetails(profile) },
    { title: 'Add your medical licence', isDone: hasLicense(profile) },
    { title: 'Submit for review', isDone: profile.status === 'pending' },
    { title: 'Get approved, then open your hours', isDone: false },
  ];
}
