import { Redirect, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useSession } from '@/data/session';

/** Sends a signed-out user to sign-in, and remembers the path that they asked for. */
export function SignInRedirect({ shouldReturn }: { shouldReturn: boolean }) {
  const { store } = useSession();
  const [requestedPath] = useState(usePathname());
  useEffect(() => {
    if (shouldReturn) store.setState({ returnPath: requestedPath });
  }, [store, requestedPath, shouldReturn]);
  return <Redirect href="/sign-in" />;
}
