// The synonym table. Each list is comma-separated, and matches regardless of case, spacing and punctuation.

const ADDRESS_PARTS = [
  'street address, street address 1, address, address 1, address line 1, street, mailing address, home address',
  'street address 2, address 2, address line 2, apartment',
  'city, town, suburb',
  'state, province, state/province, region',
  'zip code, zip, postal code, postcode, zip/postal code',
];
const EMAIL_HEADERS = 'email, email address, primary email';
const PHONE_PARTS = [
  'cell phone, mobile, mobile phone, cell, mobile number',
  'phone, phone number, primary phone, telephone, tel',
  'home phone',
  'work phone',
];
const NAME_PARTS = [
  'first name, name first, given name, forename, first, full name, name, contact name',
  'last name, name last, surname, family name, last',
];
const ID_HEADERS =
  'animal code, shelter code, animal id, animal number, petstablished id, pet id, shelter id, animal id number, id, id number, arn';
const SOURCE_PREFIXES = "admitter's, admitter, intake from, intake person, finder, surrenderer";
const RECIPIENT_PREFIXES = 'out, outcome person, outcome to person, outcome to, adopter, person, new owner';

export function splitSynonyms(list: string): string[] {
  return list.split(/,\s*/);
}

/** Returns `parts` with every synonym preceded by each of `prefixes`. */
function addPrefixes(prefixes: string, parts: string[]): string[] {
  return parts.map((part) =>
    splitSynonyms(prefixes)
      .flatMap((prefix) => splitSynonyms(part).map((synonym) => `${prefix} ${synonym}`))
      .join(', '),
  );
}

const OUTCOME_HEADERS = {
  outcomeDate: [
    'outcome date, date of outcome, date out, out date, movement date, disposition date, departure date, exit date, release date, adoption/foster date, adoption date',
  ],
  outcomeType: [
    'outcome type, type of outcome, out type, outcome, movement type, disposition, current status, status (current), status',
  ],
  outcomeNotes: splitSynonyms(
    'outcome notes, outcome subtype, outcome condition, outcome reason, animal deceased reason, outcome by',
  ),
  recipientName: [
    'person first name, adopter first name, outcome person name, outcome to person name, current foster/adopter, adopter name, adopter, adopted by, new owner',
    'person last name, adopter last name',
  ],
  recipientOrganisation: ['outcome agency name, transfer to, transferred to, rescue partner'],
  recipientEmail: addPrefixes(RECIPIENT_PREFIXES, [EMAIL_HEADERS]),
  recipientPhone: addPrefixes(RECIPIENT_PREFIXES, PHONE_PARTS),
  recipientAddress: addPrefixes(RECIPIENT_PREFIXES, ADDRESS_PARTS),
};

/**
 * Each field has one or more parts, in reading order. A part takes at most one column: the one whose header comes
 * first in its list.
 */
export const HEADER_SYNONYMS = {
  animals: {
    externalId: [ID_HEADERS],
    name: ['animal name, pet name, name, dog name, cat name'],
    species: ['species, animal species, species name, animal type, pet type, type of animal, type, kind'],
    breed: [
      'primary breed, pet primary breed, breed, animal breed, animal breed 1, breed 1, breed name',
      'secondary breed, pet secondary breed, animal breed 2, breed 2',
    ],
    colour: [
      'primary color, color, animal color, base color, coat color, color 1',
      'secondary color, color 2',
    ],
    sex: ['sex, gender, animal sex, sex name, sex upon outcome, sex upon intake'],
    sterilised: [
      'sterilised, sterilized, altered, spayed/neutered, spay/neutered, spay/neuter, animal neutered, neutered, fixed, desexed, reproductive status',
    ],
    size: ['size, animal size, pet size, size group'],
    birthDate: ['date of birth, dob, animal dob, birth date, estimated birth date, estimated dob, birthday'],
    intakeAge: [
      'age upon intake, age at intake, intake age, age (months), age in months, age (years), age in years, age',
    ],
    currentAge: ['age (y/m/d), current age'],
    microchip: [
      'microchip number, microchip id, microchip, animal microchip, chip number, chip id, chip, identichip number',
    ],
    description: ['description, animal description, kennel card / web site memo, bio'],
    staffNotes: [
      'staff notes, notes, note',
      ...splitSynonyms(`comments, distinguishing markings, attributes, behavioral, history, private, medical, intake memo,
        intake subtype, intake condition, reason, intake reason, age group, weight, current weight, animal weight,
        altered in care, altered before arrival, microchip issue date, animal litter, previous id`),
    ],
    intakeDate: [
      'intake date, date of intake, date pet entered your care, incoming date, animal entry date, entry date, date in, in date, arrival date, admission date, date admitted, impound date, date brought in, date received, created date',
    ],
    intakeType: [
      'intake type, type of intake, in type, animal entry type, entry type, animal entry category, admission type, impound type, source (current), source',
    ],
    wasTransferredIn: ['animal transfer, is transfer'],
    foundLocation: ['found location, location found, found address, where found, crossing'],
    sourceName: [
      'admitter, intake from name, intake person name, brought in by, surrendered by, finder name, finder',
    ],
    sourceEmail: addPrefixes(SOURCE_PREFIXES, [EMAIL_HEADERS]),
    sourcePhone: addPrefixes(SOURCE_PREFIXES, PHONE_PARTS),
    sourceAddress: addPrefixes(`${SOURCE_PREFIXES}, `, ADDRESS_PARTS),
    ...OUTCOME_HEADERS,
    deceasedDate: ['animal deceased date, deceased date, date of death'],
    wasEuthanised: ['animal euthanized, euthanized, euthanised, put to sleep'],
    isInCare: ['in custody, in care, animal non shelter'],
  },
  outcomes: { externalId: [ID_HEADERS], ...OUTCOME_HEADERS },
  people: {
    name: addPrefixes(', person, contact, owner, donor, adopter, volunteer', NAME_PARTS),
    email: addPrefixes(', person, contact', [EMAIL_HEADERS]),
    phone: addPrefixes(', person, contact', PHONE_PARTS),
    address: addPrefixes(', person', ADDRESS_PARTS),
    roles: ['roles, role, association, person type, contact type, tags'],
    isDoNotAdopt: ['do not adopt, is do not adopt, banned'],
    notes: ['notes, note', ...splitSynonyms('comments, attributes, contact by email, person id')],
  },
} satisfies Record<string, Record<string, string[]>>;

const YES_NO_SYNONYMS = { yes: 'y, true, t, 1, x', no: 'n, false, f, 0' };
const UNKNOWN_SYNONYMS = 'u, unk, unsure, not known, not sure, undetermined';

/**
 * Maps each target value to its synonyms; the target's own name always matches. A code that has a meaning only
 * under one header is listed with that header: "movement type 1".
 */
export const VALUE_SYNONYMS = {
  species: {
    dog: 'dogs, canine, puppy, k9',
    cat: 'cats, feline, kitten',
    rabbit: 'rabbits, bunny',
    small_mammal:
      'small animal, small & furry, guinea pig, hamster, gerbil, rat, mouse, ferret, chinchilla, rodent, hedgehog',
    bird: 'birds, avian, parrot, parakeet, cockatiel, pigeon, dove',
    reptile: 'reptile/amphibian, amphibian, snake, lizard, turtle, tortoise, iguana',
    equine: 'horse, pony, donkey, mule',
    farm_animal: 'livestock, barnyard, farm, pig, goat, sheep, cow, cattle, chicken, poultry, farm type fowl',
    other: 'others, wildlife, wild, exotic, fish, exotic/other',
  },
  sex: {
    male: 'm, boy',
    female: 'f, girl',
    neutered_male: 'neutered, male neutered, altered male, mn, nm',
    spayed_female: 'spayed, female spayed, altered female, fs, sf',
    intact_male: 'male intact, unaltered male',
    intact_female: 'female intact, unaltered female',
    unknown: UNKNOWN_SYNONYMS,
  },
  sterilised: {
    yes: `${YES_NO_SYNONYMS.yes}, altered, spayed, neutered, fixed`,
    no: `${YES_NO_SYNONYMS.no}, intact, unaltered, fertile`,
    unknown: UNKNOWN_SYNONYMS,
  },
  size: {
    small: 's, sm, toy, tiny, xs, x-small, extra small',
    medium: 'm, med',
    large: 'l, lg, lrg',
    extra_large: 'xl, x-lrg, x-large, very large, giant',
    unknown: `${UNKNOWN_SYNONYMS}, puppy, kitten, kittn`,
  },
  intakeType: {
    stray: 'stray/at large, at large, stray in, found, feral, abandoned',
    surrender: `owner surrender, owner/guardian surrender, surrendered, owner sur, owner surrendered, relinquished, relinquished by owner,
      euthanasia request, euth req, allergies, unable to cope, unable to afford, too many animals`,
    transfer_in:
      'transfer, transferred in, transferred, shelter transfer, transfer from other shelter, transfer from municipal shelter',
    seized:
      'confiscate, confiscated, seizure, seized/custody, impound/seizure, cruelty, welfare seized, protective custody, abuse',
    born: 'born in care, born in shelter, born in foster, born in rescue, shelter offspring, offspring',
    adoption_return: 'return, returned adoption, adoption returned, returns',
    other: 'quarantine, safekeeping, safe keep, public assist, wildlife',
    excluded: 'service in, clinic, boarding',
  },
  outcomeType: {
    adoption: 'adopted, adopt, adoptions, movement type 1',
    rescue:
      'transfer, transfer out, transferred, transferred out, rescue transfer, transfer to rescue, movement type 3',
    return_to_owner:
      'return to owner/guardian, returned to owner, rto, reclaimed, reclaim, redeemed, redemption, movement type 5',
    return_to_field: `returned to field, rtf, tnr, snr, trap neuter release, shelter neuter return, community cat,
      field/wildlife release, wildlife release, released to wild, return to wild habitat, movement type 7`,
    lost_in_care:
      'lost, lost/stolen, escaped/stolen, escaped, stolen, missing, movement type 4, movement type 6',
    died_in_care: 'died, unassisted death in custody, unassisted death, died in shelter, died in foster',
    euthanasia: 'euthanize, euthanized, euthanise, euthanised, euth, put to sleep, pts',
    dead_on_arrival: 'doa, disposal',
    in_care: `in shelter, in custody, active, available, adoptable, available for adoption, not available, adoption pending, pending,
      hold, on hold, stray hold, reserved, foster, fostered, in foster, movement type 0, movement type 2, movement type 8`,
    excluded: 'service out, clinic out',
  },
  wasTransferredIn: YES_NO_SYNONYMS,
  wasEuthanised: YES_NO_SYNONYMS,
  isInCare: {
    yes: `${YES_NO_SYNONYMS.yes}, animal non shelter 0`,
    no: `${YES_NO_SYNONYMS.no}, animal non shelter 1`,
  },
  roles: {
    adopter: 'adopters, adoption, adopted',
    foster: 'fosterer, foster parent, foster home, foster carer',
    owner: 'owner/guardian, guardian, pet owner, previous owner',
    donor: 'donors, sponsor',
    volunteer: 'volunteers',
    rescue_partner: 'rescue, partner, transfer partner, agency',
    offender: 'offenders',
    none: 'other, contact, finder, staff',
  },
  isDoNotAdopt: YES_NO_SYNONYMS,
} satisfies Record<string, Record<string, string>>;
