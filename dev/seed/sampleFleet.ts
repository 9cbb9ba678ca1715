export interface SampleModel {
  unitNumbers: number[];
  make: string;
  model: string;
  description: string;
  dailyHours: number;
  isAerial?: boolean;
  isElectric?: boolean;
  repairs: SampleRepair[];
}

export interface SampleRepair {
  complaint: string;
  findings: string;
  minutes: number;
  quantitiesByPartNumber: Record<string, number>;
  damage?: SampleDamage;
}

export interface SampleDamage {
  note: string;
  /** A drawing in dev/seed/photos. */
  photoFileName: string;
}

export const REPAIRS = {
  boomDrift: {
    complaint: 'Boom drifts down under load.',
    findings: 'Holding valve leaking. Replaced the cartridge and tested at rated load.',
    minutes: 135,
    quantitiesByPartNumber: { 'HV-2210': 1, 'AW-46': 2 },
  },
  noStart: {
    complaint: 'Will not start. Clicks when the key is turned.',
    findings:
      'Battery failed the load test. Replaced it and cleaned the terminals; charging at 14.1 V.',
    minutes: 55,
    quantitiesByPartNumber: { 'BAT-31': 1 },
  },
  hoseLeak: {
    complaint: 'Hydraulic oil on the ground under the machine.',
    findings:
      'Auxiliary hose worn through at the clamp. Replaced and rerouted it, topped up the tank.',
    minutes: 95,
    quantitiesByPartNumber: { 'HH-0848': 1, 'AW-46': 3.5 },
  },
  lowPower: {
    complaint: 'Loses power and stalls after ten minutes.',
    findings: 'Water in the fuel. Drained the separator, replaced the filter and bled the lines.',
    minutes: 70,
    quantitiesByPartNumber: { 'FF-5421': 1 },
  },
  overheating: {
    complaint: 'Temperature light comes on by mid-morning.',
    findings:
      'Fan belt glazed and slipping. Replaced it, blew out the radiator and topped up the coolant.',
    minutes: 80,
    quantitiesByPartNumber: { 'FB-1150': 1, 'ELC-50': 1.5 },
  },
  noDrive: {
    complaint: 'Lifts, but will not drive from the platform.',
    findings: 'Joystick sheared at the base. Replaced and calibrated it.',
    minutes: 110,
    quantitiesByPartNumber: { 'JS-7810': 1 },
    damage: {
      note: 'Control box struck by falling material; joystick broken off.',
      photoFileName: 'broken-joystick.jpg',
    },
  },
  brokenGlass: {
    complaint: 'Door glass is broken.',
    findings: 'Removed the broken glass and fitted a new pane and seal.',
    minutes: 120,
    quantitiesByPartNumber: { 'DG-6600': 1 },
    damage: {
      note: 'Rebar went through the cab door during demolition.',
      photoFileName: 'broken-door-glass.jpg',
    },
  },
} satisfies Record<string, SampleRepair>;

const { boomDrift, noStart, hoseLeak, lowPower, overheating, noDrive, brokenGlass } = REPAIRS;

export const MODELS: SampleModel[] = [
  {
    unitNumbers: [101, 102, 103, 104, 105],
    make: 'Genie',
    model: 'Z-45',
    description: '45 ft articulating boom lift',
    dailyHours: 2.5,
    isAerial: true,
    repairs: [hoseLeak, boomDrift, noStart],
  },
  {
    unitNumbers: [131, 132, 133, 134, 135, 136, 137],
    make: 'Skyjack',
    model: 'SJ3219',
    description: '19 ft electric scissor lift',
    dailyHours: 1,
    isAerial: true,
    isElectric: true,
    repairs: [noDrive, hoseLeak],
  },
  {
    unitNumbers: [220, 221, 222, 223, 224, 225],
    make: 'Bobcat',
    model: 'T66',
    description: 'Compact track loader',
    dailyHours: 4.5,
    repairs: [hoseLeak, overheating, brokenGlass],
  },
  {
    unitNumbers: [251, 252, 253, 254, 255],
    make: 'Kubota',
    model: 'KX040-4',
    description: 'Mini excavator',
    dailyHours: 4,
    repairs: [hoseLeak, lowPower, boomDrift],
  },
  {
    unitNumbers: [310, 311, 312, 313],
    make: 'JLG',
    model: '1055',
    description: '10,000 lb telehandler',
    dailyHours: 3.5,
    repairs: [noStart, boomDrift, overheating],
  },
  {
    unitNumbers: [85, 86, 87, 88],
    make: 'Doosan',
    model: 'P185',
    description: 'Towable air compressor',
    dailyHours: 3,
    repairs: [lowPower, noStart],
  },
  {
    unitNumbers: [401, 402, 403, 404],
    make: 'Multiquip',
    model: 'DCA45',
    description: '36 kW towable generator',
    dailyHours: 6,
    repairs: [overheating, lowPower],
  },
  {
    unitNumbers: [451, 452, 453],
    make: 'Wacker Neuson',
    model: 'RD12L',
    description: 'Double-drum roller',
    dailyHours: 2,
    repairs: [noStart, hoseLeak],
  },
];

export const CUSTOMER_OWNED_MODEL: SampleModel = {
  unitNumbers: [1, 2, 3, 4, 5, 6, 7, 8, 9],
  make: 'Case',
  model: '580N',
  description: 'Backhoe loader',
  dailyHours: 3,
  repairs: [hoseLeak, overheating, lowPower, boomDrift, noStart],
};
