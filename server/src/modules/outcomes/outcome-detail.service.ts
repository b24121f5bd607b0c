import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { countDaysBetween, toLocalDate } from '../../lib/dates.ts';
import { stays } from '../animals/animals.tables.ts';
import { getContractView } from '../contracts/contracts.service.ts';
import { getInvoice } from '../invoices/invoice-queries.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { hasOpenStatus } from '../tasks/task-conditions.ts';
import { hasOpenCleaningTask, listAnimalTasks } from '../tasks/task-records.ts';
import { hasPermission } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { getReturnDeadline } from './adoption-returns.service.ts';
import { getOutcomeSummary } from './outcome-list.service.ts';
import { findLatestOutcome, isFosterInProgress, listContractOutcomes } from './outcome-records.ts';
import { OUTCOME_PERMISSIONS } from './outcome-types.ts';
import { outcomeActionSchema, type OutcomeAction, type OutcomeDetail } from './outcome-views.schemas.ts';
import type { Outcome } from './outcomes.tables.ts';

function listPermittedActions(context: RequestContext, outcome: Outcome): OutcomeAction[] {
  const isLatest = findLatestOutcome(context, outcome.animalId)?.id === outcome.id;
  const availability: Record<OutcomeAction, boolean> = {
    sign: outcome.status === 'pending',
    cancel: outcome.status === 'pending',
    edit: outcome.status === 'pending' || outcome.status === 'completed',
    end_foster: isFosterInProgress(outcome),
    adopt: isFosterInProgress(outcome),
    record_return: isLatest && outcome.type === 'adoption',
    void: isLatest && hasPermission(context, 'outcomes:override'),
  };
  return outcomeActionSchema.options.filter((action) => availability[action]);
}

function getVacatedKennel(context: OrgContext, kennelId: string) {
  return {
    code: getRecord(context, kennels, kennelId).code,
    needsCleaning: hasOpenCleaningTask(context, kennelId),
  };
}

function listCheckInDayOffsets(context: OrgContext, outcome: Outcome): number[] {
  if (outcome.type !== 'adoption' || outcome.status !== 'completed') return [];
  return listAnimalTasks(context, outcome.animalId)
    .filter((task) => task.stayId === outcome.stayId && task.stepId !== null && hasOpenStatus(task))
    .map((task) => countDaysBetween(outcome.date, toLocalDate(task.dueAt, context.organisation.timezone)));
}

export function getOutcomeDetail(context: RequestContext, outcome: Outcome): OutcomeDetail {
  const { contractId, recordedById, vacatedKennelId } = outcome;
  const canRecordType = hasPermission(context, OUTCOME_PERMISSIONS[outcome.type]);
  const contract = contractId && canRecordType ? getContractView(context, contractId) : undefined;
  return {
    ...getOutcomeSummary(context, outcome),
    notes: outcome.notes,
    recordedBy: recordedById ? getRecord(context, users, recordedById) : undefined,
    stayDayCount: countDaysBetween(getRecord(context, stays, outcome.stayId).intakeDate, outcome.date),
    contract,
    invoice: contract?.invoiceId ? getInvoice(context, contract.invoiceId) : undefined,
    relatedOutcomes: (contractId ? listContractOutcomes(context, contractId) : [])
      .filter(({ id }) => id !== outcome.id)
      .map((related) => getOutcomeSummary(context, related)),
    returnDeadline: getReturnDeadline(context, outcome),
    vacatedKennel: vacatedKennelId ? getVacatedKennel(context, vacatedKennelId) : null,
    checkInDayOffsets: listCheckInDayOffsets(context, outcome),
    actions: canRecordType ? listPermittedActions(context, outcome) : [],
  };
}
