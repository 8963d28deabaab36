import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps } from 'react';
import { enableScreens } from 'react-native-screens';

import { type Session, SessionContext } from '@/data/session';

// The root layout hides the splash screen once the fonts and the stored sign-in have loaded.
void preventAutoHideAsync();
// Off by default on web, where hidden tabs would otherwise stay in the accessibility tree.
enableScreens();

type RootProps = { session: Session; routes: ComponentProps<typeof ExpoRoot>['context'] };

export function Root({ session, routes }: RootProps) {
  return (
    <SessionContext value={session}>
      <Head.Provider>
        <ExpoRoot context={routes} />
      </Head.Provider>
    </SessionContext>
  );
}
