import type { OrgContext } from '../../context.ts';
import { indexRecord } from '../search-index/search-index.service.ts';
import { procedures, vetVisits, type Procedure, type VetVisit } from './medical.tables.ts';

// The expense search finds the costs of visits and procedures by these values.

export function indexVetVisit(context: OrgContext, { id, reason }: VetVisit): void {
  indexRecord(context, vetVisits, id, [reason]);
}

export function indexProcedure(context: OrgContext, { id, name, performedBy }: Procedure): void {
  indexRecord(context, procedures, id, [name, performedBy]);
}
