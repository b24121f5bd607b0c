import type { RequestContext } from '../../context.ts';
import { getRecord, insertRecord } from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import type { Animal } from '../animals/animals.tables.ts';
import { getContractTemplate, getDefaultTemplate } from '../contract-templates/contract-templates.service.ts';
import { fillTemplate, parseContractBlocks } from '../contract-templates/contract-text.ts';
import { findFile } from '../files/files.service.ts';
import { calculateTaxCents } from '../invoices/invoice-totals.ts';
import { OUTCOME_PERMISSIONS, type SignedOutcomeType } from '../outcomes/outcome-types.ts';
import type { Person } from '../people/people.tables.ts';
import { assertPermission, hasPermission } from '../users/permissions.ts';
import type { ContractView } from './contracts.schemas.ts';
import { contracts, type Contract } from './contracts.tables.ts';
import { deriveMacKey } from './signature-mac.ts';

interface ContractInput {
  type: SignedOutcomeType;
  /** Defaults to the default template of `type`. */
  templateId: string | undefined;
  person: Person;
  animals: Animal[];
  date: string;
  feeCents: number;
  isFeeTaxable: boolean;
  overrideReason: string | null;
}

/** Creates an unsigned contract, freezing its text, amounts and return window. */
export function createContract(context: RequestContext, input: ContractInput): Contract {
  const { organisation } = context;
  const { type, templateId, feeCents } = input;
  const template = templateId ? getContractTemplate(context, templateId) : getDefaultTemplate(context, type);
  if (template.type !== type)
    throw new ValidationError({ templateId: 'Choose a contract for this type of outcome' });

  const taxRatePercent = input.isFeeTaxable ? organisation.taxRatePercent : 0;
  const terms = {
    feeCents,
    taxRatePercent,
    taxCents: calculateTaxCents(feeCents, taxRatePercent),
    returnWindowDays: template.returnWindowDays,
  };
  return insertRecord(context, contracts, {
    ...terms,
    type,
    templateId: template.id,
    personId: input.person.id,
    title: template.name,
    body: fillTemplate(template.body, { ...input, ...terms, organisation, staffName: context.user.name }),
    overrideReason: input.overrideReason,
  });
}

export function assertContractPermission(context: RequestContext, id: string): void {
  assertPermission(context, OUTCOME_PERMISSIONS[getRecord(context, contracts, id).type]);
}

/** Only for a user who may record the contract's type of outcome. */
export function getContractView(context: RequestContext, id: string): ContractView {
  const contract = getRecord(context, contracts, id);
  return {
    ...contract,
    blocks: parseContractBlocks(contract.body),
    totalCents: contract.feeCents + contract.taxCents,
    pdfName: contract.pdfKey && (findFile(context, contract.pdfKey)?.name ?? null),
    macKey: contract.signedAt ? undefined : deriveMacKey(context, id, context.userId),
    overrideReason: hasPermission(context, 'outcomes:override') ? contract.overrideReason : undefined,
  };
}
