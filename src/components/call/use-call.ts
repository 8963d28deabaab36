import { useEffect, useState } from 'react';

import { useAccount } from '@/data/account-context';
import { Call } from '@/data/call/call';

/** Joins the booking's call, and hangs up when the component unmounts. */
export function useCall(bookingId: string): Call {
  const { api, socket, services, clock } = useAccount();
  const [call] = useState(
    () =>
      new Call({
        bookingId,
        role: 'practitioner',
        callRoute: api.callRoute,
        socket,
        media: services.callMedia,
        getNow: () => clock.store.getState().now,
      }),
  );

  useEffect(() => {
    void call.join();
    return () => call.hangUp();
  }, [call]);

  return call;
}
