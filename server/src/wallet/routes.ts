import { walletRoutes } from '@loupe/domain/wallet/routes';

import { implementRoute } from '../http/endpoint';
import { getWallet } from './ledger';

export const walletEndpoints = [
  implementRoute(walletRoutes.get, (context, { caller }) => getWallet(context, caller.id)),
];
