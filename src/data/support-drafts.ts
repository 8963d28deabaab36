// People leave a ticket half-written to take its screenshot, so what they typed is kept on the device.
import type { EncryptedStorage } from '@/lib/encrypted-storage';

const STORAGE_KEY = 'support-drafts';

/** A reply's draft has its ticket's id. */
export const NEW_TICKET_DRAFT_ID = 'new';

type SupportDrafts = Record<string, object | undefined>;

export async function loadSupportDrafts(storage: EncryptedStorage): Promise<SupportDrafts> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') as SupportDrafts;
}

/** Deletes the draft if `values` holds nothing but a category, which cannot be deselected. */
export async function storeSupportDraft(storage: EncryptedStorage, id: string, values: object) {
  const hasContent = Object.values({ ...values, category: '' }).some(Boolean);
  const drafts = { ...(await loadSupportDrafts(storage)), [id]: hasContent ? values : undefined };
  await storage.setItem(STORAGE_KEY, JSON.stringify(drafts));
}
