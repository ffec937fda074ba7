import {
  markAllLoaded,
  markItemNotLoaded,
  setDeliveryException,
  setItemUnloaded,
  setStopUnloaded,
} from '@/domain/edits/checklist-edits';
import { buildPlanRecord, getItem, getStop, readSamplePlan } from '@test/support/builders';
import { generatePlan } from '@test/support/generated-plans';

function repeatToLength(text: string, length: number) {
  return text.repeat(length).slice(0, length);
}

export const tuesdayPlan = readSamplePlan('tuesday');

const getItemId = (label: string) => getItem(tuesdayPlan, label).id;

/** Loaded, except for the paint. */
export const loadedPlan = markAllLoaded(
  markItemNotLoaded(tuesdayPlan, getItemId('Paint'), 'did-not-fit'),
);

/** At the second stop, with 4 of 14 items unloaded. */
export const unloadingPlan = setItemUnloaded(
  setStopUnloaded(markAllLoaded(tuesdayPlan), getStop(tuesdayPlan, 'Corner Bakery').id, true),
  getItemId('Wine glasses'),
  true,
);

/** Done, with the paint not loaded and the coffee beans refused. */
export const finishedPlan = tuesdayPlan.stops.reduce(
  (record, stop) => setStopUnloaded(record, stop.id, true),
  setDeliveryException(loadedPlan, [getItemId('Coffee beans')], {
    reason: 'refused',
    affectedQuantity: 4,
    remainsOnBoard: true,
    note: 'Wrong roast',
  }),
);

export const largestPlan = generatePlan(7, 100, 500, { id: 'largest', name: 'City round' });

/** Every text and number is at its limit. */
export const longestTextPlan = buildPlanRecord({
  id: 'longest',
  name: repeatToLength('Wednesday wholesale round for the northern district, ', 80),
  vehicle: repeatToLength('Refrigerated box truck with tail lift, ', 80),
  notes: repeatToLength('Check the straps and the temperature log before leaving. ', 1_000),
  stops: [1, 2].map((position) => ({
    id: `stop-${position}`,
    name: repeatToLength(`International Conference and Exhibition Centre ${position}, `, 80),
    address: repeatToLength('Loading dock 14, Northern Industrial Estate, Eastport, ', 1_000),
    notes: repeatToLength('Call security ten minutes ahead and wait at the barrier. ', 1_000),
    items: [
      {
        id: `item-${position}`,
        label: repeatToLength(`Laminated safety glass panels for hall ${position}, `, 80),
        unitWeightKg: 49_999.99,
        quantity: 9_999,
        lengthCm: 10_000,
        widthCm: 10_000,
        heightCm: 10_000,
        fragile: true,
        tags: Array.from({ length: 20 }, (_, index) =>
          repeatToLength(`${index} keep upright `, index === 0 ? 80 : 15),
        ),
      },
      { label: repeatToLength(`${position}Z999AA10123456784`, 80) },
    ],
  })),
});
