import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FaqList } from '@/components/support/faq-list';
import { TicketList } from '@/components/support/ticket-list';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StackScreen } from '@/components/ui/stack-screen';
import { spacing } from '@/constants/theme';

export default function HelpRoute() {
  const [segment, setSegment] = useState<'faqs' | 'tickets'>('faqs');
  return (
    <StackScreen
      title="Help and support"
      footer={<Button label="Contact support" onPress={() => router.navigate('/help/contact')} />}
    >
      <View style={styles.segments}>
        <SegmentedControl
          segments={[
            { value: 'faqs', label: 'Questions' },
            { value: 'tickets', label: 'Your tickets' },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'faqs' ? <FaqList /> : <TicketList />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
