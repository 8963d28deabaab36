import { formatExactMoney } from '@loupe/domain/money/format';
import { officeWalletRoutes } from '@loupe/domain/wallet/routes';
import type { OfficeWithdrawal } from '@loupe/domain/wallet/schemas';
import type { Command } from 'commander';

import { maskAccountNumber } from '../../wallet/account-number';
import { resolvePathArgument } from '../program';
import { callRoute, fetchItems } from './client';
import { printLine, printTable } from './output';
import { exportPayouts, printOpenBatches } from './payout-export';
import { addRecordCommand } from './record-command';

export function addPayoutCommands(program: Command): void {
  const group = program
    .command('payouts')
    .description('send withdrawals to the bank and mark them');
  group
    .command('list')
    .description('list withdrawals, oldest first')
    .option('--status <list>', 'any of requested,processing,paid,failed', 'requested,processing')
    .action(listPayouts);
  group
    .command('export')
    .description('move the payouts that are due to processing, and write them as CSV')
    .argument('<file>', 'a new file', resolvePathArgument)
    .option('--plain', 'bare account numbers, for a bank upload that no spreadsheet opens')
    .option('--batch <id>', "write an earlier batch's unmarked payouts again")
    .action(exportPayouts);
  group
    .command('batches')
    .description('list the exports that still have unmarked payouts')
    .action(printOpenBatches);
  addRecordCommand(group, 'process', 'move one withdrawal to processing without an export').action(
    async (id: string) =>
      printStatus(await callRoute(officeWalletRoutes.markProcessing, { params: { id } })),
  );
  addRecordCommand(group, 'paid', 'mark a withdrawal in processing as paid')
    .requiredOption('--reference <text>', "the bank's reference for the transfer")
    .action(markPaid);
  addRecordCommand(
    group,
    'fail',
    'mark a withdrawal as failed, and return its amount to the wallet',
  )
    .requiredOption('--reason <text>', 'shown to the practitioner')
    .action(async (id: string, body: { reason: string }) =>
      printStatus(await callRoute(officeWalletRoutes.markFailed, { params: { id }, body })),
    );
}

async function listPayouts({ status }: { status: string }): Promise<void> {
  const payouts = await fetchItems((page) =>
    callRoute(officeWalletRoutes.listWithdrawals, { query: { ...page, status } }),
  );
  const rows = payouts.map(({ practitioner, ...payout }) => ({
    Id: payout.id,
    Reference: payout.reference,
    Practitioner: practitioner.name + (practitioner.status === 'suspended' ? ' (suspended)' : ''),
    Amount: formatExactMoney(payout.amountMinor, payout.currency),
    Account: payout.accountLast4 + (payout.wasAccountEverPaid ? '' : ' (new)'),
    Status: payout.status,
  }));
  printTable(rows, 'No withdrawals match.');
}

async function markPaid(id: string, body: { reference: string }): Promise<void> {
  const payout = await callRoute(officeWalletRoutes.markPaid, { params: { id }, body });
  // The server accepts a repeat and keeps the first reference, but a new one means a second transfer.
  if (payout.bankReference !== maskAccountNumber(body.reference.trim(), payout.accountNumber)) {
    throw new Error(
      `${payout.reference} was already paid under ${payout.bankReference}. Check that the bank did not pay it twice.`,
    );
  }
  printStatus(payout);
}

function printStatus(payout: OfficeWithdrawal): void {
  const amount = formatExactMoney(payout.amountMinor, payout.currency);
  printLine(`${payout.reference}, ${amount} to ${payout.holderName}: ${payout.status}.`);
}
