interface DemoProduct {
  code: string;
  name: string;
  unit: string;
  criticalLevel: string;
  /** What the main store began with. */
  opening: number;
}

function product(
  code: string,
  name: string,
  unit: string,
  level: number,
  opening: number,
): DemoProduct {
  return { code, name, unit, criticalLevel: String(level), opening };
}

export const demoProducts = {
  hepa: product('HV-2041', 'HEPA filter H14', 'pcs', 10, 12),
  panelFilter: product('HV-2012', 'Panel filter G4', 'pcs', 24, 96),
  belt: product('HV-2105', 'Fan belt SPA 1250', 'pcs', 10, 16),
  refrigerant: product('HV-2230', 'Refrigerant R32', 'kg', 9, 27),
  tube: product('EL-1018', 'LED tube 18 W', 'pcs', 40, 90),
  panel: product('EL-1060', 'LED panel 60 × 60', 'pcs', 12, 38),
  cable: product('EL-1325', 'Cable 3 × 2.5 mm²', 'm', 100, 500),
  breaker: product('EL-1416', 'Circuit breaker 16 A', 'pcs', 8, 30),
  tape: product('EL-1502', 'Insulating tape', 'rolls', 20, 80),
  battery: product('EL-1707', 'Battery 12 V 7 Ah', 'pcs', 6, 22),
  pipe: product('PL-3015', 'Copper pipe 15 mm', 'm', 30, 60),
  valve: product('PL-3120', 'Ball valve 15 mm', 'pcs', 10, 34),
  trap: product('PL-3232', 'Sink trap 32 mm', 'pcs', 6, 18),
  sealant: product('PL-3400', 'Silicone sealant, white', 'tubes', 12, 48),
  gloves: product('SF-4002', 'Nitrile gloves, M', 'boxes', 60, 200),
  largeGloves: product('SF-4003', 'Nitrile gloves, L', 'boxes', 60, 180),
  detector: product('SF-4210', 'Smoke detector', 'pcs', 10, 26),
  disinfectant: product('CL-5001', 'Surface disinfectant', 'L', 25, 120),
  floorCleaner: product('CL-5014', 'Floor cleaner', 'L', 40, 200),
  bags: product('CL-5120', 'Clinical waste bags', 'rolls', 50, 260),
  closer: product('BD-6031', 'Door closer', 'pcs', 4, 14),
  paint: product('BD-6200', 'Wall paint, washable white', 'L', 20, 75),
};

export type ProductKey = keyof typeof demoProducts;
