import { and, eq, isNull } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { assertNotStale, getUnarchivedRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, NotFoundError, ValidationError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getNow } from '../../lib/dates.ts';
import type { SignedOutcomeType } from '../outcomes/outcome-types.ts';
import type {
  CreateContractTemplateInput,
  ListContractTemplatesQuery,
  UpdateContractTemplateInput,
} from './contract-templates.schemas.ts';
import { contractTemplates, type ContractTemplate } from './contract-templates.tables.ts';
import { findUnknownPlaceholders } from './contract-text.ts';
import { DEFAULT_RETURN_WINDOW_DAYS } from './starter-templates.ts';

function assertPlaceholdersAreKnown(body: string, type: SignedOutcomeType): void {
  const unknownPlaceholders = findUnknownPlaceholders(body, type);
  if (unknownPlaceholders.length > 0) {
    throw new ValidationError({
      body: `We cannot fill in ${unknownPlaceholders.join(', ')}. Choose a placeholder from the list.`,
    });
  }
}

function assertNotDefault(template: ContractTemplate): void {
  if (template.isDefault) {
    throw new BusinessRuleError('default_template_required', 'Make another template the default first.');
  }
}

function clearDefault(context: OrgContext, type: SignedOutcomeType): void {
  updateRecord(context, contractTemplates, getDefaultTemplate(context, type).id, { isDefault: false });
}

export function resolveReturnWindow(
  type: SignedOutcomeType,
  dayCount: number | null | undefined,
): number | null {
  return type === 'adoption' ? (dayCount ?? DEFAULT_RETURN_WINDOW_DAYS) : null;
}

export function getDefaultTemplate(context: OrgContext, type: SignedOutcomeType): ContractTemplate {
  const template = context.db
    .select()
    .from(contractTemplates)
    .where(
      and(
        eq(contractTemplates.orgId, context.orgId),
        eq(contractTemplates.type, type),
        eq(contractTemplates.isDefault, true),
      ),
    )
    .get();
  if (!template) throw new NotFoundError();
  return template;
}

export function getContractTemplate(context: OrgContext, id: string): ContractTemplate {
  return getUnarchivedRecord(context, contractTemplates, id);
}

export function listContractTemplates(context: OrgContext, query: ListContractTemplatesQuery) {
  const keyset = createKeyset(query, 'asc', [
    contractTemplates.type,
    contractTemplates.name,
    contractTemplates.id,
  ]);
  const rows = context.db
    .select({ template: contractTemplates, cursor: keyset.cursor })
    .from(contractTemplates)
    .where(
      and(
        eq(contractTemplates.orgId, context.orgId),
        isNull(contractTemplates.archivedAt),
        query.type && eq(contractTemplates.type, query.type),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.template);
}

export function createContractTemplate(
  context: OrgContext,
  input: CreateContractTemplateInput,
): ContractTemplate {
  assertPlaceholdersAreKnown(input.body, input.type);
  if (input.isDefault) clearDefault(context, input.type);
  return insertRecord(context, contractTemplates, {
    ...input,
    returnWindowDays: resolveReturnWindow(input.type, input.returnWindowDays),
  });
}

export function updateContractTemplate(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateContractTemplateInput,
): ContractTemplate {
  const template = getContractTemplate(context, id);
  assertNotStale(template, updatedAt);
  if (changes.body) assertPlaceholdersAreKnown(changes.body, template.type);
  if (changes.isDefault === false) assertNotDefault(template);
  if (changes.isDefault && !template.isDefault) clearDefault(context, template.type);
  return updateRecord(context, contractTemplates, id, {
    ...changes,
    returnWindowDays: resolveReturnWindow(
      template.type,
      changes.returnWindowDays ?? template.returnWindowDays,
    ),
  });
}

export function archiveContractTemplate(context: OrgContext, id: string): void {
  assertNotDefault(getContractTemplate(context, id));
  updateRecord(context, contractTemplates, id, { archivedAt: getNow(context) });
}
