import type { AccountCore } from './account';

export type PrescriptionDrafts = Awaited<ReturnType<typeof openPrescriptionDrafts>>;

export async function openPrescriptionDrafts(account: AccountCore) {
  void account;
  return { countUnsent: () => 0 };
}
