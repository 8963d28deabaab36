import { checkPrintStatement } from '@loupe/domain/wallet/rules';
import type { Period } from '@loupe/domain/wallet/schemas';
import { getStatementFileName } from '@loupe/domain/wallet/statement';
import {
  renderStatementEnd,
  renderStatementEntry,
  renderStatementStart,
  type StatementHeading,
} from '@loupe/domain/wallet/statement-html';
import type { Response } from 'express';
import { pipeline } from 'node:stream/promises';

import type { Context } from '../context';
import type { ResponseWriter } from '../http/endpoint';
import { assertAllowed } from '../http/refusals';
import { getPractitionerRow } from '../profile/practitioners';
import { readStatement, type Statement } from './statement';
import { generateStatementCsv } from './statement-csv';

export function createCsvWriter(
  context: Context,
  practitionerId: string,
  period: Period,
): ResponseWriter {
  const chunks = generateStatementCsv(readStatement(context, practitionerId, period));
  return (response) => sendChunks(response.attachment(getStatementFileName(period, 'csv')), chunks);
}

export function createHtmlWriter(
  context: Context,
  practitionerId: string,
  period: Period,
): ResponseWriter {
  const statement = readStatement(context, practitionerId, period);
  assertAllowed(checkPrintStatement(statement.summary));
  const { name, approvedRegistrationNo } = getPractitionerRow(context, practitionerId);
  const practitioner = { name, registrationNo: approvedRegistrationNo ?? 'not yet approved' };
  const chunks = generateStatementHtml({ ...statement, practitioner });
  return (response) => sendChunks(response.type('html'), chunks);
}

async function* generateStatementHtml(statement: Statement & StatementHeading) {
  yield renderStatementStart(statement).markup;
  for await (const entries of statement.entryBatches) {
    yield entries.map((entry) => renderStatementEntry(entry, statement.currency).markup).join('');
  }
  yield renderStatementEnd(statement).markup;
}

async function sendChunks(response: Response, chunks: AsyncIterable<string>): Promise<void> {
  try {
    await pipeline(chunks, response);
  } catch (error) {
    // A client that disconnects during the download is not a server fault.
    if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
