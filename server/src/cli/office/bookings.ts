import { officeBookingRoutes } from '@loupe/domain/bookings/routes';
import { officeWalletRoutes } from '@loupe/domain/wallet/routes';
import type { Command } from 'commander';

import { callRoute } from './client';
import { printLine } from './output';
import { addRecordCommand } from './record-command';

export function addBookingCommands(program: Command): void {
  const group = program.command('bookings').description('refund or cancel a visit');
  const routes = { refund: officeWalletRoutes.refundVisit, cancel: officeBookingRoutes.cancel };
  for (const [name, route] of Object.entries(routes)) {
    addRecordCommand(group, name, route.summary.toLowerCase())
      .requiredOption(
        '--reason <text>',
        'shown to the practitioner, and for a cancellation to the patient too',
      )
      .action(async (id: string, body: { reason: string }) => {
        const { reference } = await callRoute(route, { params: { id }, body });
        printLine(`The platform is asked to refund ${reference} in full.`);
      });
  }
}
