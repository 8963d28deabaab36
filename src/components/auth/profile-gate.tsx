import type { PropsWithChildren } from 'react';

import { QueryFallback } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TabScreen } from '@/components/ui/tab-screen';
import { ProfileContext, useProfileQuery } from '@/data/profile';

import { ConsentScreen } from './consent-screen';

/** Renders `children` once the profile has loaded and the terms are accepted. */
export function ProfileGate({ children }: PropsWithChildren) {
  const query = useProfileQuery();
  if (!query.data) {
    return (
      <TabScreen title="Loupe">
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      </TabScreen>
    );
  }
  if (!query.data.termsAcceptedAt) return <ConsentScreen />;
  return <ProfileContext value={query.data}>{children}</ProfileContext>;
}
