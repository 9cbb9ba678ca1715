import { fieldLimits } from '../../../../../src/api/fieldLimits';
import type { MachineImportRow, ReadingImportRow } from '../../../../../src/api/schema';
import type { ImportField, KindDefinition } from './types';

const UNIT_NUMBER_FIELD: ImportField<'unitNumber'> = {
  key: 'unitNumber',
  label: 'Unit number',
  type: 'identifier',
  isRequired: true,
  aliases: [
    'unit',
    'fleet number',
    'equipment number',
    'asset number',
    'machine number',
    'vehicle number',
    'stock number',
    'asset tag',
    'asset',
  ],
};

const HOURS_ALIASES = [
  'current hours',
  'meter hours',
  'hour meter',
  'engine hours',
  'meter reading',
  'current meter',
  'last meter',
  'hours',
  'meter',
  'reading',
  'smu',
  'smr',
];
const READING_DATE_ALIASES = ['meter date', 'hours date', 'date read', 'read on', 'taken at'];

export const MACHINE_KIND: KindDefinition<keyof MachineImportRow> = {
  title: 'Machines',
  noun: 'machine',
  description: 'Your fleet, with current hours and the last PM.',
  listPath: '/machines',
  identityKeys: ['unitNumber'],
  limits: fieldLimits.MachineImportRow,
  fields: [
    UNIT_NUMBER_FIELD,
    {
      key: 'description',
      label: 'Description',
      type: 'text',
      aliases: [
        'desc',
        'equipment description',
        'equipment name',
        'name',
        'equipment type',
        'machine type',
        'vehicle type',
        'type of vehicle',
        'type',
        'category',
      ],
    },
    { key: 'make', label: 'Make', type: 'text', aliases: ['manufacturer', 'brand', 'mfr', 'mfg'] },
    { key: 'model', label: 'Model', type: 'text', aliases: ['model number'] },
    {
      key: 'year',
      label: 'Year',
      type: 'integer',
      aliases: ['model year', 'year built', 'year of manufacture', 'reg year', 'yr'],
    },
    {
      key: 'serial',
      label: 'Serial',
      type: 'identifier',
      aliases: ['serial number', 's/n', 'serial/vin', 'vin', 'pin'],
    },
    { key: 'ownerName', label: 'Owner', type: 'text', aliases: ['owner name', 'owned by'] },
    { key: 'hours', label: 'Current hours', type: 'decimal', aliases: HOURS_ALIASES },
    { key: 'takenAt', label: 'Reading date', type: 'date', aliases: READING_DATE_ALIASES },
    {
      key: 'lastDoneHours',
      label: 'Last PM hours',
      type: 'decimal',
      aliases: ['last service hours', 'hours at last pm', 'hours at last service', 'last pm meter'],
    },
    {
      key: 'lastDoneAt',
      label: 'Last PM date',
      type: 'date',
      aliases: ['last service date', 'last serviced', 'last service', 'last pm'],
    },
    {
      key: 'intervalHours',
      label: 'PM interval hours',
      type: 'decimal',
      aliases: ['service interval hours', 'interval hours'],
    },
    {
      key: 'intervalDays',
      label: 'PM interval days',
      type: 'integer',
      aliases: ['service interval days', 'interval days'],
    },
  ],
};

export const READING_KIND: KindDefinition<keyof ReadingImportRow> = {
  title: 'Meter readings',
  noun: 'reading',
  description: 'Hours for machines you have already added.',
  listPath: '/machines',
  identityKeys: ['unitNumber', 'hours', 'takenAt'],
  limits: fieldLimits.ReadingImportRow,
  fields: [
    UNIT_NUMBER_FIELD,
    { key: 'hours', label: 'Hours', type: 'decimal', isRequired: true, aliases: HOURS_ALIASES },
    {
      key: 'takenAt',
      label: 'Reading date',
      type: 'date',
      aliases: [...READING_DATE_ALIASES, 'date', 'date/time', 'timestamp'],
    },
  ],
};
