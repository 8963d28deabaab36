import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';

import { type Session, SessionContext } from '@/data/session';
import { startLoadingFonts } from '@/lib/fonts';

// The root layout hides the splash screen.
void preventAutoHideAsync();
startLoadingFonts();

type RootProps = { session: Session; routes: ComponentProps<typeof ExpoRoot>['context'] };

export function Root({ session, routes }: RootProps) {
  // Rendering the router first would delay the restored session's requests.
  if (useStore(session.store, ({ isRestoring }) => isRestoring)) return null;
  return (
    <SessionContext value={session}>
      <Head.Provider>
        <ExpoRoot context={routes} />
      </Head.Provider>
    </SessionContext>
  );
}
