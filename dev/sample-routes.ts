import type { CargoDetails } from '@/domain/model';

type SampleItem = [
  label: string,
  quantity: number,
  unitWeightKg: number | null,
  rest?: Partial<CargoDetails>,
];

export interface SampleStop {
  name: string;
  address: string;
  notes?: string;
  items: SampleItem[];
}

const FRAGILE = { fragile: true };

export const TUESDAY_STOPS: SampleStop[] = [
  {
    name: 'Corner Bakery',
    address: '14 Mill Lane',
    items: [
      ['Egg trays', 4, 1.5, FRAGILE],
      ['Butter', 3, 5, { tags: ['chilled'] }],
      ['Flour sacks', 3, 25, { lengthCm: 60, widthCm: 40, heightCm: 15 }],
    ],
  },
  {
    name: 'Riverside Hotel',
    address: '2 Quay Street, service yard',
    notes: 'Ring at the kitchen door',
    items: [
      ['Wine glasses', 6, 6, { ...FRAGILE, tags: ['this side up'] }],
      ['Menu cards', 1, null],
      ['Linen cages', 2, 45],
      ['Coffee beans', 4, 8],
    ],
  },
  {
    name: 'Oak Street School',
    address: '80 Oak Street',
    items: [
      ['Paint', 2, 7],
      ['Copy paper', 4, 12.5],
    ],
  },
  {
    name: 'Northgate Pharmacy',
    address: '5 Northgate Parade',
    items: [
      ['Tissue cartons', 4, 3.5],
      ['Water packs', 10, 12],
    ],
  },
  {
    name: 'Hillview Garden Centre',
    address: 'Old Ridge Road',
    items: [
      ['Clay pots', 10, 7, FRAGILE],
      ['Fence panels', 4, 15],
      ['Compost bags', 8, 20],
    ],
  },
];

export const HARBOUR_STOPS: SampleStop[] = [
  {
    name: 'The Net Loft',
    address: '7 Pier Road',
    items: [
      ['Cooking oil 20 L', 3, 18.4],
      ['Potatoes', 8, 25],
    ],
  },
  {
    name: 'Dock Cafe',
    address: '1 Slip Lane',
    notes: 'Deliver before 10:00',
    items: [
      ['Milk crates', 6, 13, { tags: ['chilled'] }],
      ['Espresso cups', 2, 4.2, FRAGILE],
    ],
  },
  {
    name: 'Lighthouse Grill',
    address: 'North Mole',
    items: [
      ['Charcoal', 12, 10],
      ['Beer kegs', 4, 62],
    ],
  },
];

export const SHOWROOM_STOPS: SampleStop[] = [
  {
    name: 'Showroom',
    address: '9 Station Road',
    items: [
      ['Chairs', 8, 6.5],
      ['Mirrors', 2, 11, FRAGILE],
    ],
  },
];
