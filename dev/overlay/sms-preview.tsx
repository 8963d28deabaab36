import { useEffect, useState } from 'react';

import { createApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { recheckNetwork } from '@/data/network';

import { devRoutes } from '../routes';

export function SmsPreview({ apiUrl, phone }: { apiUrl: string; phone: string }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const callRoute = createApiClient(apiUrl, recheckNetwork);
    callRoute(devRoutes.getState, {}).then(
      ({ smsMessages }) => setText(smsMessages.find(({ to }) => to === phone)?.text ?? ''),
      (error) => setText(getErrorMessage(error)),
    );
  }, [apiUrl, phone]);

  return <ListRow leading={<Avatar icon="chatbubble" tone="good" />} title={text} />;
}
