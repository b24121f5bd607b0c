import type { CreateCallInput } from '../../src/modules/calls/calls.schemas.ts';
import type { CaseResolution } from '../../src/modules/cases/cases.tables.ts';

export interface DemoCase {
  daysAgo: number;
  title: string;
  call: CreateCallInput;
  /** Maps a number of days ago to the note of that day. */
  notes: Record<number, string>;
  offender?: { name: string; phone: string };
  animalName?: string;
  /** Maps a document's title to its text. */
  documents?: Record<string, string>;
  resolution?: CaseResolution;
}

export const DEMO_CASES: DemoCase[] = [
  {
    daysAgo: 96,
    title: 'Thin horses at River Bend',
    call: { type: 'cruelty', location: '1450 River Bend Road', description: 'Two horses with ribs showing.' },
    notes: { 95: 'Both horses are over 30 and under a vet’s care. Saw the feed and the dental records.' },
    resolution: 'unfounded',
  },
  {
    daysAgo: 58,
    title: 'Dogs repeatedly at large',
    call: {
      type: 'nuisance',
      location: '19 Cedar Court',
      callerName: 'Nora Whitley',
      description: 'The same two dogs chased the caller’s hens again.',
    },
    notes: {
      57: 'The back fence is down. Gave the owner 14 days to repair it.',
      42: 'Fence not repaired. Citation issued.',
    },
    offender: { name: 'Carl Dunmore', phone: '(530) 555-0181' },
    resolution: 'citation',
  },
  {
    daysAgo: 19,
    title: 'Chained dog without shelter',
    call: {
      type: 'cruelty',
      priority: 'urgent',
      location: '862 Old Sawmill Road',
      position: { latitude: 40.94903, longitude: -123.63377 },
      callerName: 'Helen Ward',
      callerPhone: '(530) 555-0175',
      description: 'Large dog chained in the yard day and night, with no shelter from the rain.',
    },
    notes: {
      19: 'Dog on a two-metre chain, standing in mud. Water bowl empty. Nobody home; left a 48-hour notice.',
      16: 'Nothing had changed. Seized the dog under warrant, with Deputy Ruiz present.',
      5: 'The owner will not sign a surrender. Sent the vet’s findings to the county for the custody hearing.',
    },
    offender: { name: 'Wade Strickland', phone: '(530) 555-0182' },
    animalName: 'Rook',
    documents: {
      'Notice to comply': 'Provide dry shelter, clean water and a longer tether within 48 hours.',
      'Statement of Helen Ward': 'I have not seen the dog off the chain since the summer.',
    },
  },
  {
    daysAgo: 9,
    title: 'Many cats in one trailer',
    call: {
      type: 'cruelty',
      location: 'Lot 12, Pine Flat Trailer Park',
      callerName: 'Park manager',
      callerPhone: '(530) 555-0176',
      description: 'Strong smell, and at least fifteen cats at the windows.',
    },
    notes: {
      8: 'Counted 17 cats, most in fair condition. The owner wants help and agreed to weekly visits.',
    },
  },
  {
    daysAgo: 4,
    title: 'Delivery driver bitten',
    call: {
      type: 'bite',
      priority: 'urgent',
      location: '35 Madrone Lane',
      position: { latitude: 40.93874, longitude: -123.62251 },
      callerName: 'Luis Ortega',
      callerPhone: '(530) 555-0177',
      description: 'Bitten on the calf at the gate. The skin is broken.',
    },
    notes: { 3: 'No proof of rabies vaccination. The dog is in quarantine at the shelter for ten days.' },
    animalName: 'Bruno',
  },
];
