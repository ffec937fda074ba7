import type { Services } from '@/application/services';
import { PlanRepository } from '@/database/plan-repository';
import { addCargoItems } from '@/domain/edits/cargo-edits';
import { markAllLoaded, setStopUnloaded } from '@/domain/edits/checklist-edits';
import { createPlanRecord, setPlanFields } from '@/domain/edits/plan-edits';
import { addStops } from '@/domain/edits/stop-edits';
import type { EditContext, PlanRecord } from '@/domain/model';

import { HARBOUR_STOPS, SHOWROOM_STOPS, TUESDAY_STOPS, type SampleStop } from './sample-routes';

const DAY_MS = 86_400_000;

interface SamplePlan {
  name: string;
  vehicle: string;
  stops: SampleStop[];
  ageDays: number;
  unloadedStopCount: number;
}

const SAMPLE_PLANS: SamplePlan[] = [
  {
    name: 'Tuesday route',
    vehicle: 'Van 2',
    stops: TUESDAY_STOPS,
    ageDays: 0,
    unloadedStopCount: 0,
  },
  {
    name: 'Harbour restaurants',
    vehicle: 'Box truck',
    stops: HARBOUR_STOPS,
    ageDays: 1,
    unloadedStopCount: 1,
  },
  {
    name: 'Showroom returns',
    vehicle: 'Van 1',
    stops: SHOWROOM_STOPS,
    ageDays: 4,
    unloadedStopCount: 1,
  },
];

function buildSampleRecord(sample: SamplePlan, services: EditContext): PlanRecord {
  const createdAt = new Date(services.getCurrentTime().getTime() - sample.ageDays * DAY_MS);
  const context = { ...services, getCurrentTime: () => createdAt };
  const stops = sample.stops.map(({ name, address, notes = null }) => ({ name, address, notes }));

  let record = createPlanRecord(
    { name: sample.name, vehicle: sample.vehicle, notes: null },
    context,
  );
  record = addStops(setPlanFields(record, { pinned: sample.ageDays === 0 }), stops, context);
  const cargo = record.stops.flatMap((stop, index) =>
    (sample.stops[index]?.items ?? []).map(([label, quantity, unitWeightKg, rest]) => ({
      stopId: stop.id,
      label,
      quantity,
      unitWeightKg,
      lengthCm: null,
      widthCm: null,
      heightCm: null,
      fragile: false,
      tags: [],
      ...rest,
    })),
  );
  record = addCargoItems(record, cargo, context);
  for (const stop of record.stops.slice(0, sample.unloadedStopCount)) {
    record = setStopUnloaded(markAllLoaded(record), stop.id, true);
  }
  return record;
}

export async function seedEmptyStorage(services: Services): Promise<void> {
  const keys = await services.storage.getAllKeys();
  if (keys.length > 0) return;
  const repository = new PlanRepository(services);
  for (const sample of SAMPLE_PLANS) {
    await repository.writeRecord(buildSampleRecord(sample, services));
  }
}
