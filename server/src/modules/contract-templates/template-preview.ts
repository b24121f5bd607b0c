import type { RequestContext } from '../../context.ts';
import { addDays, getToday } from '../../lib/dates.ts';
import { calculateTaxCents } from '../invoices/invoice-totals.ts';
import type { PreviewContractTemplateInput } from './contract-templates.schemas.ts';
import { resolveReturnWindow } from './contract-templates.service.ts';
import { fillTemplate, findUnknownPlaceholders, parseContractBlocks } from './contract-text.ts';
import { getPlaceholderValues, listPlaceholders, type ContractData } from './placeholders.ts';

const EXAMPLE_FEE_CENTS = 8500;
const EXAMPLE_AGE_DAYS = 900;

function createExampleData(context: RequestContext, input: PreviewContractTemplateInput): ContractData {
  const { organisation } = context;
  const date = getToday(context);
  const feeCents = input.type === 'adoption' ? EXAMPLE_FEE_CENTS : 0;
  return {
    organisation,
    person: { name: 'Sam Rivera', address: '12 Alder Street', phone: '555-0142', email: 'sam@example.org' },
    animals: [
      {
        name: 'Marble',
        shortId: 'A-1031',
        species: 'cat',
        breed: 'Shorthair',
        sex: 'female',
        colour: 'Calico',
        estimatedBirthDate: addDays(date, -EXAMPLE_AGE_DAYS),
        microchip: '985112000000031',
      },
    ],
    staffName: context.user.name,
    date,
    feeCents,
    taxRatePercent: organisation.taxRatePercent,
    taxCents: calculateTaxCents(feeCents, organisation.taxRatePercent),
    returnWindowDays: resolveReturnWindow(input.type, input.returnWindowDays),
  };
}

/** Fills an unsaved template with an example animal and person. */
export function previewContractTemplate(context: RequestContext, input: PreviewContractTemplateInput) {
  const data = createExampleData(context, input);
  const values = getPlaceholderValues(data);
  return {
    blocks: parseContractBlocks(fillTemplate(input.body, data)),
    unknownPlaceholders: findUnknownPlaceholders(input.body, input.type),
    placeholders: listPlaceholders(input.type).map((name) => ({ name, example: values[name] })),
  };
}
