import type { Booking } from '@loupe/domain/bookings/schemas';
import { getChatPath } from '@loupe/domain/chat/routes';
import { formatShortName } from '@loupe/domain/patients/format';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/data/account-context';
import type { Banner } from '@/data/banners';
import type { Call } from '@/data/call/call';
import type { CallStatus } from '@/data/call/types';

function getBanner({ phase }: CallStatus, name: string): Banner | null {
  const body = 'Go back to return to it.';
  switch (phase) {
    case 'connected':
      return { tone: 'accent', title: `You're in the call with ${name}`, body };
    case 'waiting':
      return { tone: 'accent', title: `You're waiting in the call for ${name}`, body };
    case 'dropped':
      return { tone: 'bad', title: 'The call dropped', body: 'Go back to rejoin it.' };
    default:
      return null;
  }
}

/** Reports the call's state on a screen that is open over it, because the call continues there. */
export function useCallBanners(call: Call, { id, patient }: Booking): void {
  const { banners } = useAccount();
  const pathname = usePathname();
  const name = formatShortName(patient);

  useEffect(() => {
    if (pathname === `/bookings/${id}/call`) return;

    function showStatus(status: CallStatus): void {
      const banner = getBanner(status, name);
      if (banner) banners.showBanner(banner);
    }

    // The chat has its own "Return to call" button, so it needs only the changes.
    if (pathname !== getChatPath(id)) showStatus(call.store.getState().status);
    return call.store.subscribe(({ status }, previous) => {
      if (status.phase !== previous.status.phase) showStatus(status);
    });
  }, [banners, call, name, id, pathname]);
}
