import type { CreateProcedureInput } from '../../src/modules/medical/procedures.schemas.ts';

export const DEMO_VET_OFFICES = {
  hospital: {
    name: 'Trinity River Animal Hospital',
    contact: 'Dr. Elena Sorensen',
    phone: '(707) 555-0171',
    email: 'desk@trinityriver.example',
    address: '88 Mill Street, Willow Creek',
  },
  spayClinic: {
    name: 'North Coast Spay Clinic',
    contact: 'Dr. Owen Baptiste',
    phone: '(707) 555-0172',
    email: 'bookings@northcoastspay.example',
    address: '1520 Harbor Road, Arcata',
  },
  emergency: {
    name: 'Redwood Emergency Vet',
    contact: 'Night desk, open 24 hours',
    phone: '(707) 555-0173',
    address: '7 Sequoia Plaza, Eureka',
  },
};

export interface DemoVetVisit {
  animalName: string;
  dayOffset: number;
  time: string;
  reason: string;
  office?: keyof typeof DEMO_VET_OFFICES;
  findings?: string;
  costCents?: number;
  procedure?: Omit<CreateProcedureInput, 'date'>;
}

export const DEMO_VET_VISITS: DemoVetVisit[] = [
  {
    animalName: 'Biscuit',
    dayOffset: -4,
    time: '11:00',
    reason: 'Cut on left front paw',
    office: 'hospital',
    findings: 'Shallow cut between the pads, mildly infected. Cleaned and dressed. Antibiotics for ten days.',
    costCents: 6500,
    procedure: { kind: 'procedure', name: 'Wound cleaning', costCents: 4200 },
  },
  {
    animalName: 'Cleo',
    dayOffset: -9,
    time: '09:00',
    reason: 'Sore mouth',
    office: 'hospital',
    findings: 'Two decayed premolars removed. Soft food for two weeks.',
    costCents: 6500,
    procedure: { kind: 'surgery', name: 'Dental with two extractions', costCents: 34_000 },
  },
  {
    animalName: 'Marble',
    dayOffset: -14,
    time: '08:30',
    reason: 'Spay',
    office: 'spayClinic',
    findings: 'Routine surgery and a smooth recovery.',
    procedure: { kind: 'sterilisation', name: 'Spay', costCents: 8500 },
  },
  {
    animalName: 'Finn',
    dayOffset: -12,
    time: '08:30',
    reason: 'Neuter',
    office: 'spayClinic',
    findings: 'Routine surgery. Lead walks only for ten days.',
    procedure: { kind: 'sterilisation', name: 'Neuter', costCents: 12_000 },
  },
  {
    animalName: 'Maple',
    dayOffset: -20,
    time: '14:30',
    reason: 'Stiff after rest',
    office: 'hospital',
    findings: 'Mild arthritis in both hips. Keep her lean, with gentle daily walks.',
    costCents: 6500,
    procedure: { kind: 'procedure', name: 'Hip X-rays', costCents: 16_000 },
  },
  {
    animalName: 'Pepper',
    dayOffset: -6,
    time: '10:15',
    reason: 'Sneezing and runny eyes',
    findings: 'Upper respiratory infection. Lungs clear. Isolate until three days without symptoms.',
  },
  { animalName: 'Biscuit', dayOffset: 0, time: '10:30', reason: 'Pre-surgery exam' },
  { animalName: 'Pepper', dayOffset: 0, time: '17:00', reason: 'Recheck' },
  { animalName: 'Otis', dayOffset: 1, time: '08:30', reason: 'Neuter', office: 'spayClinic' },
  { animalName: 'Tiger', dayOffset: 1, time: '09:15', reason: 'Neuter and ear tip', office: 'spayClinic' },
  { animalName: 'Custard', dayOffset: 5, time: '13:00', reason: 'Kidney blood test', office: 'hospital' },
  { animalName: 'Biscuit', dayOffset: 9, time: '08:30', reason: 'Neuter', office: 'spayClinic' },
];
