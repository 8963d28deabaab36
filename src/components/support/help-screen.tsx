import { useState } from 'react';

import { PinnedSection } from '@/components/ui/pinned-section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StackScreen } from '@/components/ui/stack-screen';

import { ContactButton } from './contact-button';
import { FaqList } from './faq-list';
import { TicketList } from './ticket-list';

type Segment = 'faqs' | 'tickets';

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: 'faqs', label: 'Questions' },
  { value: 'tickets', label: 'Your tickets' },
];

export function HelpScreen() {
  const [segment, setSegment] = useState<Segment>('faqs');
  return (
    <StackScreen title="Help and support" footer={<ContactButton />}>
      <PinnedSection>
        <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
      </PinnedSection>
      {segment === 'faqs' ? <FaqList /> : <TicketList />}
    </StackScreen>
  );
}
