import type { Paper } from './paper-pdf.ts';
import { today } from './scene.ts';

// The companies are as invented as the hospital.

const { year } = today();
const rows = (...lines: string[]): string[][] => lines.map((line) => line.split(' | '));

export const liftContract: Paper = {
  title: `Lift maintenance contract ${year}`,
  subtitle: 'With Northgate Lift Services, for twelve months',
  number: `C-${year}-014`,
  from: 'helen',
  to: ['robert', 'maya'],
  pages: [
    [
      [
        '1. Scope',
        'Northgate Lift Services will inspect and maintain the passenger and bed lifts in Blocks A, B and C every month. Annex A lists them.',
      ],
      [
        '2. Response times',
        'An engineer will attend within 45 minutes when a person is trapped, and within four hours for any other fault, by day or night.',
      ],
      [
        '3. Charges',
        'The annual fee of ₺684,000 is paid in four equal instalments. Work outside this scope is charged at the rates in Annex B.',
      ],
      ['4. Notice', 'Either party may end this contract with 90 days of written notice.'],
    ],
    [
      [
        'Annex A: lifts covered',
        rows(
          'Lift | Place | Load',
          'Passenger lifts 1 and 2 | Block A | 1,000 kg',
          'Bed lifts 3 and 4 | Block B | 2,500 kg',
          'Bed lifts 5 and 6 | Block C | 2,500 kg',
          'Service lifts 7 and 8 | Block C | 1,600 kg',
        ),
      ],
    ],
    [
      [
        'Annex B: rates',
        rows(
          'Work | Charged by | Rate',
          'Engineer, weekdays | The hour | ₺1,850',
          'Engineer, nights and holidays | The hour | ₺2,700',
          'Load test | The lift | ₺14,500',
        ),
      ],
    ],
  ],
};

export const filterOrder: Paper = {
  title: 'Purchase order: HEPA filters',
  subtitle: 'To Calder Supplies, for the Main Store',
  number: `PO-${year}-231`,
  from: 'helen',
  to: ['maya', 'robert'],
  pages: [
    [
      [
        'Items',
        rows(
          'Product | Quantity | Amount',
          'HEPA filter H14 | 40 pcs | ₺168,000',
          'Pre-filter G4 | 120 pcs | ₺28,800',
          'Gel seal kit | 40 pcs | ₺9,600',
          'Total, before tax |  | ₺206,400',
        ),
      ],
      ['Delivery', 'Within ten working days, to the loading bay of Block C, before 15:00.'],
      ['Terms', 'Each filter comes with its own leak-test certificate. Payment is due in 30 days.'],
    ],
  ],
};

export const fireDoorReport: Paper = {
  title: 'Fire door inspection report',
  subtitle: 'Half-yearly inspection of 214 doors',
  number: `S-${year}-007`,
  from: 'grace',
  to: ['grace', 'robert', 'maya'],
  pages: [
    [
      ['Result', '210 doors passed. The four below need repair, and none blocks an escape route.'],
      [
        'Findings',
        rows(
          'Fault | Door | Repair within',
          'Closer does not shut the door | B-2-14 | 2 days',
          'Smoke seal torn | A-1-03 | 7 days',
          'Gap over 4 mm at the hinge | C-0-21 | 14 days',
          'Sign missing | C-3-08 | 30 days',
        ),
      ],
      ['Next step', 'Technical Services repairs the doors, and Safety inspects them again.'],
    ],
  ],
};

export const generatorPermit: Paper = {
  title: 'Generator load test permit',
  subtitle: 'Standby generators 1 and 2',
  number: `S-${year}-005`,
  from: 'grace',
  to: ['maya'],
  pages: [
    [
      ['Work', 'Each generator carries the essential circuits for one hour, from 05:00 on Sunday.'],
      ['Precautions', 'No operation is planned. Intensive Care stays on its own battery supply.'],
      [
        'Timetable',
        rows(
          'Step | Place | Time',
          'Wards are told | All blocks | 04:30',
          'Generator 1 takes the load | Block A | 05:00',
          'Generator 2 takes the load | Block C | 06:00',
          'Back on mains | All blocks | 07:00',
        ),
      ],
    ],
  ],
};

export const roofQuote: Paper = {
  title: 'Quote: Block B roof repair',
  subtitle: 'From Halden Roofing',
  number: `Q-${year}-052`,
  from: 'helen',
  to: ['maya', 'robert'],
  pages: [
    [
      ['Work', 'Strip and renew 180 m² of membrane above the plant room, with new flashings.'],
      [
        'Price',
        rows(
          'Item | Quantity | Amount',
          'Membrane, laid | 180 m² | ₺324,000',
          'Flashings | 64 m | ₺88,000',
          'Total, before tax |  | ₺412,000',
        ),
      ],
      ['Not included', 'Scaffolding is charged separately, by the week.'],
    ],
  ],
};
