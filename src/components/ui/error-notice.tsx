import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '@/api/errors';

import { Notice } from './notice';

/** Shows and announces a failed request's message. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: Error | null }) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
  }, [error]);
  return error && <Notice tone="bad" title={getErrorMessage(error)} />;
}
