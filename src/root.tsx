import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentProps, useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { type Session, SessionContext } from '@/data/session';
import { startLoadingFonts } from '@/lib/fonts';

// The root layout hides the splash screen.
void preventAutoHideAsync();
startLoadingFonts();

type RootProps = { session: Session; routes: ComponentProps<typeof ExpoRoot>['context'] };

export function Root({ session, routes }: RootProps) {
  // The router's first render is long, so it is deferred until the session's requests have left.
  const isRestoring = useDeferredValue(useStore(session.store, (state) => state.isRestoring));
  if (isRestoring) return null;
  return (
    <SessionContext value={session}>
      <Head.Provider>
        <ExpoRoot context={routes} />
      </Head.Provider>
    </SessionContext>
  );
}
