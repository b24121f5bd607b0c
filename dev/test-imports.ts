import { setTimeout } from 'node:timers/promises';
import type { TestAccount } from './test-api';

const POLL_INTERVAL_MS = 25;

/** An invented file with an ambiguous date order, an unknown value, a duplicate, a rounded microchip and a bad row. */
export const SAMPLE_IMPORT_CSV = [
  'Animal #,Animal Name,Species,Primary Breed,Gender,Intake Date,Intake Type,Outcome Date,Outcome Type,Microchip Number,Location',
  'A1001,Biscuit,Dog,Beagle,Neutered,03/04/2025,Stray,03/11/2025,Adoption,985112004567893,Run 1',
  'A1001,Biscuit,Dog,Beagle,Neutered,03/04/2025,Stray,03/11/2025,Adoption,985112004567893,Run 1',
  'A1002,Marble,Cat,Shorthair,Spayed,03/05/2025,Owner Surrender,04/06/2025,Transfer Out,9.85E+14,Cat room',
  'A1003,Juno,Dog,Husky,F,05/06/2025,Night drop,,,,Run 4',
  'A1004,Clover,Rabbit,Lop,F,soon,Stray,,,,Hutch 2',
].join('\n');

export const INTAKES_CSV = 'Animal ID,Name,Species,Intake Date,Intake Type\nS-1,Rex,Dog,2025-01-15,Stray';
export const OUTCOMES_CSV = 'Animal ID,Outcome Date,Outcome Type\nS-1,2025-01-20,Adoption';

/** Uploads `csv` and returns the import, which is in preview. */
export function uploadImport(admin: TestAccount, csv: string, fileName = 'animals.csv') {
  const body = new FormData();
  body.append('file', new File([csv], fileName));
  return admin.post('/imports', body);
}

/** Uploads and commits `csv`, and returns the import's id once it has finished. */
export async function importFile(admin: TestAccount, csv: string, fileName?: string): Promise<string> {
  const { id } = await uploadImport(admin, csv, fileName);
  await admin.post(`/imports/${id}/commit`);
  while ((await admin.get(`/imports/${id}`)).status === 'running') await setTimeout(POLL_INTERVAL_MS);
  return id;
}

/** Imports rows of "name,species,intake date,intake type,outcome date,outcome type". */
export async function importStays(admin: TestAccount, rows: string[]): Promise<void> {
  await importFile(
    admin,
    ['Name,Species,Intake Date,Intake Type,Outcome Date,Outcome Type', ...rows].join('\n'),
  );
}
