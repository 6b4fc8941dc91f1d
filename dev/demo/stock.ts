import type { SlipType } from '@sitehand/core';
import { products, warehouses } from '../../server/src/directory/tables.ts';
import { entriesOf, idsFor } from './directory.ts';
import { demoPeople, demoUnits, type PersonKey } from './people.ts';
import { demoProducts, type ProductKey } from './products.ts';
import { daysAgo, minutesAgo, type Demo, type Scene } from './scene.ts';

const demoWarehouses = { main: 'Main Store', workshop: 'Workshop Store' };

type DemoSlip = [
  at: Date,
  type: SlipType,
  counterparty: string,
  lines: Partial<Record<ProductKey, number>>,
  unusual?: { by?: PersonKey; store?: keyof typeof demoWarehouses; draft?: boolean },
];

function member(person: PersonKey): string {
  const { fullName, unit } = demoPeople[person];
  return `${fullName}, ${demoUnits[unit].name}`;
}

/** It leaves 12 fan belts in the main store, against a level of 10: deliver 3 to see the alert. */
function history(): DemoSlip[] {
  const { technical, housekeeping, theatres, intensiveCare, safety } = demoUnits;
  const opening = Object.fromEntries(
    entriesOf(demoProducts).map(([key, each]) => [key, each.opening]),
  );
  const inWorkshop = { by: 'maya', store: 'workshop' } as const;
  return [
    [daysAgo(24, '09:10'), 'receipt', 'Opening stock', opening],
    [
      daysAgo(24, '11:30'),
      'receipt',
      'Opening stock',
      { hepa: 4, tube: 60, cable: 250, valve: 16, tape: 36 },
      inWorkshop,
    ],
    [
      daysAgo(21, '10:05'),
      'delivery',
      housekeeping.name,
      { floorCleaner: 45, bags: 60, gloves: 24 },
    ],
    [
      daysAgo(17, '13:40'),
      'delivery',
      member('tomas'),
      { belt: 4, panelFilter: 24, refrigerant: 3.75 },
    ],
    [daysAgo(14, '08:50'), 'delivery', theatres.name, { hepa: 6, disinfectant: 20 }],
    [daysAgo(11, '14:15'), 'delivery', member('daniel'), { pipe: 24, valve: 6, sealant: 4 }],
    [daysAgo(9, '09:20'), 'receipt', 'Calder Supplies', { gloves: 100, bags: 40 }],
    [daysAgo(8, '10:45'), 'receipt', 'Norland Air Systems', { hepa: 18, panelFilter: 12 }],
    [daysAgo(7, '11:10'), 'delivery', member('elena'), { tube: 36, cable: 42.5, breaker: 4 }],
    [daysAgo(6, '15:00'), 'receipt', 'Norland Air Systems', { hepa: 12 }, inWorkshop],
    [daysAgo(4, '09:35'), 'delivery', theatres.name, { hepa: 14, gloves: 36 }],
    [daysAgo(3, '10:20'), 'delivery', safety.name, { detector: 6, battery: 8 }, { by: 'maya' }],
    [daysAgo(2, '13:05'), 'delivery', member('daniel'), { pipe: 17.5, trap: 2 }],
    [daysAgo(1, '11:05'), 'delivery', technical.name, { tube: 40 }],
    [daysAgo(1, '14:30'), 'return', theatres.name, { hepa: 2 }, { by: 'maya' }],
    [minutesAgo(115), 'receipt', 'Calder Supplies', { tube: 100, pipe: 50 }, { draft: true }],
    [minutesAgo(40), 'delivery', intensiveCare.name, { hepa: 3, disinfectant: 13.5 }],
  ];
}

export async function stockScenes({ db, ids, as }: Demo): Promise<Scene[]> {
  const [productIds, warehouseIds] = [idsFor(demoProducts), idsFor(demoWarehouses)];
  await db.insert(products).values(
    entriesOf(demoProducts).map(([key, { opening, ...product }]) => ({
      ...product,
      id: productIds[key],
    })),
  );
  await db.insert(warehouses).values(
    entriesOf(demoWarehouses).map(([key, name]) => ({
      id: warehouseIds[key],
      name,
      facilityId: ids.facility,
    })),
  );

  return history().map(([at, type, counterparty, lines, unusual = {}]) => ({
    at,
    async play() {
      const { by = 'jonas', store = 'main', draft } = unusual;
      const { id } = await as[by].must('createSlip', {
        type,
        counterparty,
        warehouseId: warehouseIds[store],
        lines: Object.entries(lines).map(([key, qty]) => ({
          productId: productIds[key as ProductKey],
          qty,
        })),
      });
      if (!draft) await as[by].must('postSlip', { id });
    },
  }));
}
