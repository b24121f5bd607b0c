import type { OrgContext } from '../../context.ts';
import { insertRecord } from '../../db/records.ts';
import { SIGNED_OUTCOME_TYPES, type SignedOutcomeType } from '../outcomes/outcome-types.ts';
import { contractTemplates } from './contract-templates.tables.ts';

export const DEFAULT_RETURN_WINDOW_DAYS = 30;

const ADOPTION_BODY = `I, {{person_name}}, adopt {{animal_name}} from {{organisation_name}} on {{date}}. I promise to give {{animal_name}} food, water, shelter, companionship and veterinary care for life.

# Who this is about
{{animal_details}}

Adopter: {{person_details}}

# My promises
I will keep {{animal_name}} as a companion, keep vaccinations and microchip details up to date, and follow local licensing laws. I will arrange spay or neuter surgery if it is still needed. I will never sell or abandon {{animal_name}}.

# Health and behaviour
The shelter has told me what it knows and cannot guarantee future health or behaviour. From the adoption date I am the owner, and responsible for all costs.

# If it does not work out
I may return {{animal_name}} within {{return_period}}, until {{return_deadline}}, and ask for a refund of any fee. If I can no longer keep {{animal_name}} after that, I will contact the shelter first.`;

const FOSTER_BODY = `I, {{person_name}}, will give {{animal_name}} a safe temporary home from {{date}}, on behalf of {{organisation_name}}. The shelter keeps legal custody and makes all medical and adoption decisions.

# Who this is about
{{animal_details}}

Foster carer: {{person_details}}

# Daily care
I will provide food, water, exercise and a clean, secure place to rest. I will give medication as directed and keep the appointments that the shelter arranges.

# Illness and emergencies
I will tell the shelter straight away about any illness, injury, bite or escape. The shelter pays for veterinary care that it has approved. If a life is at risk, I will go to the nearest vet first.

# Ending the foster
Either of us may end this foster at any time, and I will then bring {{animal_name}} back promptly. I will not hand {{animal_name}} to anyone else. Adopting needs a separate agreement.`;

const RESCUE_BODY = `{{organisation_name}} transfers {{animal_name}} to {{person_name}} on {{date}}. I am authorised to accept this transfer for the receiving rescue.

# Who this is about
{{animal_details}}

Receiving rescue: {{person_details}}

# Ownership and care
Ownership passes to the rescue on the transfer date. From then on it is responsible for transport, housing, veterinary care and all costs.

# Placement
The rescue will arrange spay or neuter surgery where it is still needed, update microchip details, and place each animal only as a companion in a home that it has checked. It will tell the shelter the outcome on request.

# Health and behaviour
The shelter has shared what it knows, including any bite history, and cannot guarantee future health or behaviour.`;

const RETURN_TO_OWNER_BODY = `I, {{person_name}}, am the owner of {{animal_name}}, or am authorised by the owner. I collected {{animal_name}} from {{organisation_name}} on {{date}}.

# Who this is about
{{animal_details}}

Owner: {{person_details}}

# Proof of ownership
The identification and proof of ownership that I have shown are true. If someone else proves a better claim, I will work with the shelter to settle it.

# Care while at the shelter
I have been told about any treatment given, and will arrange any follow-up care that was advised.

# From here on
I am responsible for {{animal_name}} again. I will follow local licensing and vaccination laws, keep identification up to date, and take reasonable steps to prevent straying.`;

const STARTER_TEMPLATES: Record<
  SignedOutcomeType,
  { name: string; body: string; returnWindowDays?: number }
> = {
  adoption: { name: 'Adoption agreement', body: ADOPTION_BODY, returnWindowDays: DEFAULT_RETURN_WINDOW_DAYS },
  foster: { name: 'Foster agreement', body: FOSTER_BODY },
  rescue: { name: 'Rescue transfer agreement', body: RESCUE_BODY },
  return_to_owner: { name: 'Return to owner agreement', body: RETURN_TO_OWNER_BODY },
};

export function createStarterTemplates(context: OrgContext): void {
  for (const type of SIGNED_OUTCOME_TYPES) {
    insertRecord(context, contractTemplates, { ...STARTER_TEMPLATES[type], type, isDefault: true });
  }
}
