import { AppError } from '@/domain/app-error';
import { NO_ORDER_NOTICES } from '@/domain/derived-fields';
import type { EditContext, Plan, PlanChange, PlanDetails, PlanRecord } from '@/domain/model';

type EditablePlanFields = Omit<Plan, 'id' | 'orderMode' | 'createdAt' | 'updatedAt'>;

export function createPlanRecord(details: PlanDetails, context: EditContext): PlanRecord {
  const timestamp = context.getCurrentTime().toISOString();
  return {
    plan: {
      id: context.generateId(),
      ...details,
      pinned: false,
      archived: false,
      orderMode: 'auto',
      checklistMode: 'item',
      createdAt: timestamp,
      updatedAt: timestamp,
      ...NO_ORDER_NOTICES,
    },
    stops: [],
    cargo: [],
  };
}

export function setPlanFields(record: PlanRecord, fields: Partial<EditablePlanFields>): PlanRecord {
  return { ...record, plan: { ...record.plan, ...fields } };
}

/** Undoes `change`. Throws when the plan was edited since, because that edit would be lost. */
export function revertChange(record: PlanRecord, change: PlanChange): PlanRecord {
  if (record !== change.after) {
    throw new AppError('plan-changed', `planId=${record.plan.id} was edited after the change`);
  }
  return change.before;
}
