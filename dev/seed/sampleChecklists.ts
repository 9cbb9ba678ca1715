export interface SampleChecklist {
  name: string;
  intervalHours?: number;
  intervalDays?: number;
  items: string[];
}

/** In ascending order: each service includes the ones before it. */
export const ENGINE_CHECKLISTS: SampleChecklist[] = [
  {
    name: '250-hour service',
    intervalHours: 250,
    items: [
      'Engine oil and filter',
      'Hydraulic hoses',
      'Tires or track tension',
      'Backup alarm',
      'Air filter',
      'Coolant level and fan belt',
      'Grease all pivot points',
      'Lights, horn and safety decals',
    ],
  },
  {
    name: '500-hour service',
    intervalHours: 500,
    items: [
      'Replace the fuel filter and drain the separator',
      'Replace the hydraulic return filter',
      'Load-test the battery',
      'Clean the radiator and oil cooler',
      'Torque wheel or sprocket bolts',
    ],
  },
  {
    name: '1,000-hour service',
    intervalHours: 1000,
    items: [
      'Change the hydraulic oil',
      'Change the final drive oil',
      'Check valve clearance',
      'Measure pin and bushing wear',
      'Inspect the engine mounts',
    ],
  },
];

export const ANNUAL_CHECKLIST: SampleChecklist = {
  name: 'Annual lift inspection',
  intervalDays: 365,
  items: [
    'Manuals and placards present and legible',
    'Guardrails, gate and lanyard anchors',
    'Structural welds and pins',
    'Ground and platform controls',
    'Emergency stop and emergency lowering',
    'Tilt sensor and limit switches',
    'Brakes hold on a rated slope',
    'Drift test at rated load',
    'Open safety bulletins completed',
  ],
};
