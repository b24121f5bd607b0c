import type { CreateCallInput } from '../../src/modules/calls/calls.schemas.ts';

interface DemoCall extends CreateCallInput {
  minutesAgo: number;
  /** Set for a resolved call. */
  actionTaken?: string;
}

export const DEMO_CALLS: DemoCall[] = [
  {
    minutesAgo: 12,
    type: 'injured',
    priority: 'emergency',
    location: 'Highway 299 at Patterson Road',
    position: { latitude: 40.94182, longitude: -123.62719 },
    callerName: 'Alicia Moreno',
    callerPhone: '(530) 555-0171',
    description: 'Brown dog hit by a car, lying on the eastbound shoulder. The caller is staying with it.',
  },
  {
    minutesAgo: 48,
    type: 'cruelty',
    priority: 'urgent',
    location: '77 Quarry Road',
    position: { latitude: 40.93511, longitude: -123.63842 },
    callerName: 'Ben Hartley',
    callerPhone: '(530) 555-0172',
    description: 'Pony tied to a fence for two days with no water in reach.',
    officerId: null,
  },
  {
    minutesAgo: 95,
    type: 'stray',
    location: 'Veterans Park, by the ball field',
    callerName: 'June Park',
    callerPhone: '(530) 555-0173',
    description: 'Small white terrier with a red collar. Friendly, but will not be caught.',
  },
  {
    minutesAgo: 1300,
    type: 'nuisance',
    location: '208 Alder Street',
    description: 'Barking from about 11 every night this week.',
  },
  {
    minutesAgo: 1560,
    type: 'wildlife',
    location: 'Trinity Valley School',
    callerName: 'School office',
    callerPhone: '(530) 555-0174',
    description: 'Raccoon stuck in a recycling bin.',
    actionTaken: 'Released on site, unhurt',
  },
  {
    minutesAgo: 3000,
    type: 'stray',
    location: 'Mill Road bridge',
    callerName: 'Owen Blake',
    description: 'Husky running along the road.',
    actionTaken: 'Animal picked up',
  },
  {
    minutesAgo: 7300,
    type: 'deceased',
    location: 'Country Club Drive',
    description: 'Deer in the northbound lane.',
    actionTaken: 'Moved off the road; county crew told',
  },
  {
    minutesAgo: 30_200,
    type: 'stray',
    location: '77 Quarry Road',
    callerName: 'Ben Hartley',
    description: 'Pony loose on the road.',
    actionTaken: 'Returned to owner',
  },
];
