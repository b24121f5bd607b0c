import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { getNow } from '../../lib/dates.ts';
import { formatDate } from '../../lib/format.ts';
import { animals } from '../animals/animals.tables.ts';
import { formatAnimalNames } from '../contract-templates/placeholders.ts';
import { removeFileContent, writeFileContent, type FileContent } from '../files/file-content.ts';
import { insertFile } from '../files/files.service.ts';
import { createOutcomeInvoice } from '../invoices/outcome-invoices.ts';
import { completeOutcome } from '../outcomes/outcome-completion.ts';
import { listContractOutcomes } from '../outcomes/outcome-records.ts';
import { assertOutcomeAllowed, assertPersonUnrestricted } from '../outcomes/outcome-rules.ts';
import { OUTCOME_LABELS, OUTCOME_PERMISSIONS, SIGNER_ROLES } from '../outcomes/outcome-types.ts';
import { addPersonRole } from '../people/people.service.ts';
import { people } from '../people/people.tables.ts';
import { enqueueSignedCopy } from './contract-email.ts';
import { renderContractPdf } from './contract-pdf.ts';
import type { SignatureInput } from './contracts.schemas.ts';
import { contracts, type Contract } from './contracts.tables.ts';

/** A signed PDF that is durable in the file store. A file belongs to one animal, so each animal has a copy. */
export interface SignedPdf {
  signedAt: string;
  copies: { animalId: string; content: FileContent }[];
}

/** The error's `deviceSignedAt` lets a device recognise its own signature after a lost response. */
export function assertUnsigned({ signedAt, deviceSignedAt }: Contract): void {
  if (!signedAt) return;
  throw new BusinessRuleError('already_signed', 'This contract has already been signed.', { deviceSignedAt });
}

/** Loads the contract and its records, and throws unless every rule allows signing it now. */
export function getSignableContract(context: RequestContext, id: string) {
  const contract = getRecord(context, contracts, id);
  assertUnsigned(contract);
  const outcomes = listContractOutcomes(context, id);
  const [firstOutcome] = outcomes;
  if (firstOutcome?.status !== 'pending') {
    const label = OUTCOME_LABELS[contract.type].toLowerCase();
    throw new BusinessRuleError(
      'invalid_transition',
      `This ${label} was cancelled, so it can no longer be signed.`,
    );
  }

  const { date } = firstOutcome;
  const person = getRecord(context, people, contract.personId);
  const coveredAnimals = outcomes.map((outcome) => getRecord(context, animals, outcome.animalId));
  for (const animal of coveredAnimals) assertOutcomeAllowed(context, animal, contract.type, date);
  if (!contract.overrideReason) assertPersonUnrestricted(context, person, contract.type);
  return { contract, outcomes, person, date, animals: coveredAnimals };
}

function createFeeInvoice(
  context: OrgContext,
  { contract, animals, date }: ReturnType<typeof getSignableContract>,
) {
  return createOutcomeInvoice(context, {
    personId: contract.personId,
    animalId: animals.length === 1 ? animals[0]?.id : undefined,
    date,
    fees: [
      {
        description: `${OUTCOME_LABELS[contract.type]} fee: ${formatAnimalNames(animals)}`,
        feeCents: contract.feeCents,
      },
    ],
    taxRatePercent: contract.taxRatePercent,
    collectPermission: OUTCOME_PERMISSIONS[contract.type],
  });
}

export async function removeSignedPdf(context: OrgContext, { copies }: SignedPdf): Promise<void> {
  await Promise.all(copies.map(({ content }) => removeFileContent(context, content.key)));
}

/** Renders and stores the PDF. Call it before the transaction of `signContract`. */
export async function writeSignedPdf(
  context: RequestContext,
  id: string,
  signature: SignatureInput,
): Promise<SignedPdf> {
  const { contract, animals, date } = getSignableContract(context, id);
  const pdf: SignedPdf = { signedAt: getNow(context), copies: [] };
  const subtitle = `${formatAnimalNames(animals)} · ${formatDate(context.organisation, date)}`;
  const content = await renderContractPdf(context, { contract, subtitle, signature, signedAt: pdf.signedAt });
  try {
    for (const animal of animals) {
      const name = `${contract.title} - ${formatAnimalNames([animal])}.pdf`;
      pdf.copies.push({ animalId: animal.id, content: await writeFileContent(context, { name, content }) });
    }
  } catch (error) {
    await removeSignedPdf(context, pdf);
    throw error;
  }
  return pdf;
}

/**
 * Completes the contract's outcomes, with the user of `context` as the collector. The rules are checked again,
 * because records can change while the PDF renders.
 */
export function signContract(
  context: RequestContext,
  id: string,
  signature: SignatureInput,
  pdf: SignedPdf,
): Contract {
  const signable = getSignableContract(context, id);
  const { contract, person } = signable;
  const [file] = pdf.copies.map(({ animalId, content }, index) =>
    insertFile(context, content, {
      kind: 'contract',
      readPermission: OUTCOME_PERMISSIONS[contract.type],
      animalId,
      personId: index === 0 ? person.id : null,
    }),
  );
  if (!file) throw new Error(`pdf.copies is empty for contract ${id}`);

  for (const outcome of signable.outcomes) completeOutcome(context, outcome);
  addPersonRole(context, person.id, SIGNER_ROLES[contract.type]);
  return updateRecord(context, contracts, id, {
    ...signature,
    signedAt: pdf.signedAt,
    collectedById: context.userId,
    pdfKey: file.key,
    pdfSha256: file.sha256,
    isPersonRoleAdded: !person.roles.includes(SIGNER_ROLES[contract.type]),
    invoiceId: contract.feeCents > 0 ? createFeeInvoice(context, signable).id : null,
    emailedTo: enqueueSignedCopy(context, { ...signable, pdfKey: file.key }),
  });
}
