import { z } from 'zod';
import { cases } from './cases.tables.ts';

/** What a call or a mileage entry embeds to name its case and link to it. */
export const caseReferenceSchema = z
  .object({ id: z.string(), number: z.string(), title: z.string() })
  .meta({ id: 'CaseReference' });

/** Selects a CaseReference in a query that joins `cases`. */
export const caseReferenceColumns = { id: cases.id, number: cases.number, title: cases.title };
