import { createAttachment } from '../../src/modules/files/files.service.ts';
import { createFolder } from '../../src/modules/files/folders.service.ts';
import { writeDemoDocument } from './demo-documents.ts';
import type { DemoShelter } from './demo-shelter.ts';

const DEMO_FOLDERS = [
  {
    name: 'Volunteer guides',
    audience: 'everyone',
    documents: {
      'Dog walking guide':
        'Read the kennel card first. Use two points of contact, and keep five metres from other dogs.',
      'Cat socialising': 'Sit low, let the cat come to you, and clean your hands between rooms.',
      'Your first shift': 'Sign in at the front desk. Wear closed shoes and clothes that can get dirty.',
    },
  },
  {
    name: 'Forms',
    audience: 'everyone',
    documents: {
      'Adoption questionnaire':
        'Tell us who lives in your home, how you spend a weekday, and which pets you have had.',
      'Foster home checklist': 'You need a quiet room, secure windows and a way to reach the vet.',
    },
  },
  {
    name: 'Procedures',
    audience: 'staff',
    documents: {
      'Kennel cleaning':
        'Clean the youngest animals first and isolation last. Leave disinfectant on for ten minutes.',
      'Evacuation plan':
        'Meet at the east car park. Leads and carriers are in the store beside the dog ward.',
    },
  },
  {
    name: 'Board and grants',
    audience: 'staff',
    documents: {
      'Board minutes': 'The board approved new drainage for the dog ward and a spring microchip clinic.',
    },
  },
] as const;

export async function seedFiles({ random, getContext }: DemoShelter): Promise<void> {
  for (const { documents, ...fields } of DEMO_FOLDERS) {
    const folder = createFolder(getContext('admin', { daysAgo: 90 }), fields);
    for (const [title, text] of Object.entries(documents)) {
      const context = getContext('admin', { daysAgo: random.nextInteger(1, 40) });
      createAttachment(context, await writeDemoDocument(context, title, text), { folderId: folder.id });
    }
  }
}
