import { authRoutes } from '@loupe/domain/auth/routes';
import { formatMoney } from '@loupe/domain/money/format';
import { reviewRoutes } from '@loupe/domain/profile/routes';
import { DOCUMENT_KIND_NAMES, type Practitioner } from '@loupe/domain/profile/schemas';
import { removeSeparators } from '@loupe/domain/text/digits';
import { normalizeSearchText, splitSearchTerms } from '@loupe/domain/text/search';
import type { Command } from 'commander';

import { parseWholeNumber } from '../program';
import { callRoute, fetchItems } from './client';
import { downloadFile } from './downloads';
import { formatUtcTime, printFields, printLine, printTable } from './output';
import { addRecordCommand } from './record-command';

export function addPractitionerCommands(program: Command): void {
  const group = program.command('practitioners').description('review profiles and manage accounts');
  group
    .command('list')
    .description('list practitioners, oldest account first')
    .option('--status <list>', 'any of draft,pending,approved,rejected,suspended')
    .option('--search <text>', 'part of a name, phone number or registration number')
    .action(listPractitioners);
  addRecordCommand(group, 'review', 'show a profile and download its documents').action(
    reviewPractitioner,
  );
  addRecordCommand(group, 'approve', 'approve a profile, or lift a suspension')
    .requiredOption('--revision <number>', 'the revision that review showed', parseWholeNumber)
    .action(async (id: string, body: { revision: number }) =>
      printStatus(await callRoute(reviewRoutes.approve, { params: { id }, body })),
    );
  for (const decision of ['reject', 'suspend'] as const) {
    const route = reviewRoutes[decision];
    addRecordCommand(group, decision, route.summary.toLowerCase())
      .requiredOption('--reason <text>', 'shown to the practitioner')
      .action(async (id: string, body: { reason: string }) =>
        printStatus(await callRoute(route, { params: { id }, body })),
      );
  }
  addRecordCommand(group, 'sign-out', 'end every sign-in, for a lost phone').action(
    async (id: string) => {
      await callRoute(authRoutes.signOutEverywhere, { params: { id } });
      printLine('Signed out on every device.');
    },
  );
}

async function listPractitioners({ status, search = '' }: { status?: string; search?: string }) {
  const practitioners = await fetchItems((page) =>
    callRoute(reviewRoutes.list, { query: { ...page, status } }),
  );
  const rows = practitioners
    .filter((practitioner) => matchesSearch(practitioner, search))
    .map((practitioner) => ({
      Id: practitioner.id,
      Name: practitioner.name,
      Phone: practitioner.phone,
      Registration: practitioner.registrationNo,
      Status: practitioner.status,
    }));
  printTable(rows, 'No practitioners match.');
}

function matchesSearch({ name, phone, registrationNo }: Practitioner, search: string): boolean {
  // A stored number has no separators and no trunk prefix.
  if (phone.includes(removeSeparators(search).replace(/^0+(?=\d)/, ''))) return true;
  const searchText = normalizeSearchText(`${name} ${registrationNo}`);
  return splitSearchTerms(search).every((term) => searchText.includes(term));
}

async function reviewPractitioner(id: string): Promise<void> {
  const profile = await callRoute(reviewRoutes.get, { params: { id } });
  printFields({
    Name: profile.name,
    Status: profile.status,
    Reason: profile.rejectionReason ?? profile.suspensionReason,
    Phone: profile.phone,
    Registration: profile.registrationNo,
    Specialization: profile.specialization,
    Qualifications: profile.qualifications
      .map(({ degree, institution, year }) => `${degree}, ${institution}, ${year}`)
      .join('\n'),
    'Years in practice': profile.experienceYears,
    Languages: profile.languages.join(', '),
    Fee: formatMoney(profile.feeMinor, profile.currency),
    Clinic: profile.clinicAddress,
    Bio: profile.bio,
    Photo: profile.photoUrl && (await downloadFile(profile.photoUrl, 'photo')),
    Signature: profile.signatureUrl && (await downloadFile(profile.signatureUrl, 'signature')),
  });
  const documentRows = profile.documents.map(async ({ kind, fileUrl, uploadedAt }) => ({
    Document: DOCUMENT_KIND_NAMES[kind],
    Uploaded: formatUtcTime(uploadedAt),
    'Saved as': await downloadFile(fileUrl, kind),
  }));
  printTable(await Promise.all(documentRows), 'No documents.');
  if (profile.status === 'pending' || profile.status === 'suspended') {
    printLine(
      `To approve: npm run office -- practitioners approve ${id} --revision ${profile.revision}`,
    );
  }
}

function printStatus({ name, phone, status }: Practitioner): void {
  printLine(`${name || phone} is ${status}.`);
}
