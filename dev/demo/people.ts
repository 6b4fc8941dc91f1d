import type { Role } from '@sitehand/core';

// The hospital and everyone in it are invented.

export const demoPassword = 'riverside-demo';

export const demoFacility = {
  name: 'Riverside General Hospital',
  lat: 41.0431,
  lng: 29.0055,
  radiusM: 150,
  allowedSsids: ['RGH-Staff'],
  timeZone: 'Europe/Istanbul',
};

export const demoUnits = {
  management: { name: 'Hospital Management', supervisor: 'robert' },
  technical: { name: 'Technical Services', supervisor: 'maya' },
  safety: { name: 'Safety and Security', supervisor: 'grace' },
  procurement: { name: 'Procurement and Stores', supervisor: 'helen' },
  housekeeping: { name: 'Housekeeping', supervisor: 'grace' },
  theatres: { name: 'Operating Theatres', supervisor: 'robert' },
  intensiveCare: { name: 'Intensive Care', supervisor: 'robert' },
} as const;

export type UnitKey = keyof typeof demoUnits;

interface DemoPerson {
  username: string;
  fullName: string;
  unit: UnitKey;
  roles: Role[];
}

function person(username: string, fullName: string, unit: UnitKey, ...roles: Role[]): DemoPerson {
  return { username, fullName, unit, roles: ['staff', ...roles] };
}

export const demoPeople = {
  daniel: person('d.okafor', 'Daniel Okafor', 'technical'),
  maya: person('m.lindqvist', 'Maya Lindqvist', 'technical', 'supervisor', 'warehouse', 'approver'),
  jonas: person('j.berg', 'Jonas Berg', 'procurement', 'warehouse'),
  robert: person('r.castell', 'Robert Castell', 'management', 'supervisor', 'approver'),
  priya: person('p.raman', 'Priya Raman', 'technical'),
  grace: person('g.adeyemi', 'Grace Adeyemi', 'safety', 'supervisor', 'approver'),
  helen: person('h.marsh', 'Helen Marsh', 'procurement', 'supervisor'),
  elena: person('e.ruiz', 'Elena Ruiz', 'technical'),
  sam: person('s.whitaker', 'Sam Whitaker', 'technical'),
  tomas: person('t.novak', 'Tomas Novak', 'technical'),
};

export type PersonKey = keyof typeof demoPeople;

export const demoCategories = {
  plumbing: { name: 'Plumbing', assigneeMayClose: true },
  electrical: { name: 'Electrical', assigneeMayClose: true },
  hvac: { name: 'HVAC', assigneeMayClose: true },
  lifts: { name: 'Lifts', assigneeMayClose: false },
  fire: { name: 'Fire safety', assigneeMayClose: false },
  moves: { name: 'Moves', assigneeMayClose: true },
};

export type CategoryKey = keyof typeof demoCategories;
