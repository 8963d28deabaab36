import type { Template, TemplateInput, Treatment } from '@loupe/domain/prescriptions/schemas';
import { normalizeSearchText } from '@loupe/domain/text/search';
import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import {
  createConflictError,
  createInvalidFieldError,
  createNotFoundError,
} from '../http/refusals';

const MAX_TEMPLATE_COUNT = 100;

type TemplateRow = { id: string; name: string; treatmentJson: string };

function toTemplate({ id, name, treatmentJson }: TemplateRow): Template {
  return { id, name, ...(JSON.parse(treatmentJson) as Treatment) };
}

/** In alphabetical order, so that each template's chip stays where the practitioner last saw it. */
export function listTemplates({ db }: Context, practitionerId: string): Template[] {
  const rows = db.getRows<TemplateRow>(
    `SELECT id, name, treatmentJson FROM prescription_templates
     WHERE practitionerId = :practitionerId ORDER BY normalizedName`,
    { practitionerId },
  );
  return rows.map(toTemplate);
}

export function createTemplate(
  context: Context,
  practitionerId: string,
  input: TemplateInput,
): Template {
  const templateCount = context.db.getNumber(
    'SELECT COUNT(*) FROM prescription_templates WHERE practitionerId = :practitionerId',
    { practitionerId },
  );
  if (templateCount >= MAX_TEMPLATE_COUNT) {
    const message = `You can keep up to ${MAX_TEMPLATE_COUNT} templates. Delete one first.`;
    throw createConflictError('too_many_templates', message);
  }
  const { name, ...treatment } = input;
  const key = { id: randomUUID(), practitionerId, normalizedName: normalizeSearchText(name) };
  assertNameUnused(context, key);
  context.db.runStatement(
    `INSERT INTO prescription_templates (id, practitionerId, name, normalizedName, treatmentJson)
     VALUES (:id, :practitionerId, :name, :normalizedName, :treatmentJson)`,
    { ...key, name, treatmentJson: JSON.stringify(treatment) },
  );
  return { id: key.id, ...input };
}

export function renameTemplate(
  context: Context,
  practitionerId: string,
  id: string,
  name: string,
): Template {
  const key = { id, practitionerId, normalizedName: normalizeSearchText(name) };
  assertNameUnused(context, key);
  const row = context.db.getRow<TemplateRow>(
    `UPDATE prescription_templates SET name = :name, normalizedName = :normalizedName
     WHERE id = :id AND practitionerId = :practitionerId RETURNING id, name, treatmentJson`,
    { ...key, name },
  );
  if (!row) throw createNotFoundError('template');
  return toTemplate(row);
}

export function deleteTemplate({ db }: Context, practitionerId: string, id: string): void {
  const deletedCount = db.runStatement(
    'DELETE FROM prescription_templates WHERE id = :id AND practitionerId = :practitionerId',
    { id, practitionerId },
  );
  if (deletedCount === 0) throw createNotFoundError('template');
}

function assertNameUnused(
  { db }: Context,
  key: { id: string; practitionerId: string; normalizedName: string },
): void {
  const isUsed = db.getRow(
    `SELECT 1 FROM prescription_templates
     WHERE practitionerId = :practitionerId AND normalizedName = :normalizedName AND id <> :id`,
    key,
  );
  if (isUsed) throw createInvalidFieldError('name', 'You already have a template with that name.');
}
