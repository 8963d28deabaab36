import { formatDayAndTime } from '@loupe/domain/time/format';
import type { Withdrawal } from '@loupe/domain/wallet/schemas';

import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-clock';

/** `at` is null for a step that is still to come. */
type Step = { label: string; at: string | null; isFailure?: boolean };

function listSteps({ createdAt, processingAt, paidAt, failedAt }: Withdrawal): Step[] {
  const steps = [
    { label: 'Requested', at: createdAt },
    { label: 'Processing', at: processingAt },
    { label: 'Paid', at: paidAt },
  ];
  if (failedAt === null) return steps;
  const label = paidAt === null ? 'Failed' : 'Sent back by the bank';
  return [...steps.filter(({ at }) => at !== null), { label, at: failedAt, isFailure: true }];
}

export function WithdrawalSteps({ withdrawal }: { withdrawal: Withdrawal }) {
  const today = useToday();
  return (
    <Card>
      <Heading title="Steps" variant="subheading" />
      <Column role="list" gap="md">
        {listSteps(withdrawal).map((step) => (
          <Row key={step.label} role="listitem" accessible gap="md">
            <StepIcon {...step} />
            <Column fill>
              <Text weight="medium" color={step.at ? 'text' : 'secondaryText'}>
                {step.label}
              </Text>
              <Text variant="small" color="secondaryText">
                {step.at ? formatDayAndTime(step.at, today) : 'Not yet'}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

function StepIcon({ at, isFailure }: Step) {
  if (isFailure) return <Icon name="close-circle" size={24} color="bad" />;
  if (at) return <Icon name="checkmark-circle" size={24} color="good" />;
  return <Icon name="ellipse-outline" size={24} color="secondaryText" />;
}
