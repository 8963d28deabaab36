import { Redirect } from 'expo-router';

import { CodeScreen } from '@/components/auth/code-screen';
import { useSessionState } from '@/data/session';

export default function CodeRoute() {
  const { pendingCode } = useSessionState();
  return pendingCode ? <CodeScreen {...pendingCode} /> : <Redirect href="/sign-in" />;
}
