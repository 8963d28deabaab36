import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { useState } from 'react';

import { GestureViewPrefetch } from '@/components/gestures/gesture-views';
import { useSessionState } from '@/data/session';

export default function SignedOutLayout() {
  const { account, returnPath } = useSessionState();
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } }),
  );
  if (account) return <Redirect href={returnPath} withAnchor />;
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={{ headerShown: false }} />
      <GestureViewPrefetch />
    </QueryClientProvider>
  );
}
