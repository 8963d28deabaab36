import type { PropsWithChildren } from 'react';

import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

type SectionCardProps = PropsWithChildren<{ title: string; description: string }>;

export function SectionCard({ title, description, children }: SectionCardProps) {
  return (
    <Card>
      <Column>
        <Heading title={title} variant="subheading" />
        <Text variant="small" color="secondaryText">
          {description}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
