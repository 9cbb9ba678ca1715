import { randomUUID } from 'node:crypto';
import type { CatalogPart, PartUnit } from '../../src/api/schema';
import type { ApiUser } from '../api/apiUser';
import { getPastTime, HISTORY_DAYS, type SampleShop } from './sampleShop';

type SamplePart = [
  partNumber: string,
  name: string,
  unit: PartUnit,
  costCents: number,
  stock: number,
  reorderPoint: number,
];

const MARKUP = 1.5;

const PARTS: SamplePart[] = [
  ['OF-3349', 'Engine oil filter', 'ea', 1140, 125, 12],
  ['FF-5421', 'Fuel filter with separator', 'ea', 2460, 44, 6],
  ['AF-2504', 'Primary air filter', 'ea', 3180, 4, 6],
  ['HH-0848', 'Hydraulic hose, 1/2 in by 48 in', 'ea', 4420, 44, 6],
  ['HV-2210', 'Holding valve cartridge', 'ea', 14800, 26, 4],
  ['BAT-31', 'Group 31 battery', 'ea', 13900, 30, 4],
  ['FB-1150', 'Fan belt', 'ea', 1860, 28, 4],
  ['JS-7810', 'Platform joystick', 'ea', 21400, 14, 2],
  ['DG-6600', 'Cab door glass', 'ea', 28600, 9, 1],
  ['15W-40', 'Engine oil 15W-40', 'qt', 480, 1150, 120],
  ['AW-46', 'Hydraulic oil AW 46', 'gal', 1520, 190, 30],
  ['ELC-50', 'Coolant 50/50', 'gal', 1280, 45, 10],
];

export async function seedCatalog(dispatcher: ApiUser): Promise<CatalogPart[]> {
  const catalog: CatalogPart[] = [];
  for (const [partNumber, name, unit, costCents, quantity, reorderPoint] of PARTS) {
    const id = randomUUID();
    const changes = await dispatcher.applyOperation('saveCatalogPart', {
      id,
      partNumber,
      name,
      unit,
      isFluid: unit !== 'ea',
      costCents,
      priceCents: costCents * MARKUP,
      reorderPoint,
    });
    await dispatcher.applyOperation(
      'receiveStock',
      { catalogPartId: id, quantity, note: 'Opening stock' },
      getPastTime(HISTORY_DAYS),
    );
    catalog.push(...changes.catalogParts);
  }
  return catalog;
}

/** Restocks each truck with the first two catalog parts, which are filters. */
export async function seedTruckStock({
  dispatcher,
  technicians,
  catalog,
}: SampleShop): Promise<void> {
  for (const technician of technicians) {
    for (const part of catalog.slice(0, 2)) {
      await dispatcher.applyOperation('transferStock', {
        catalogPartId: part.id,
        fromTruckUserId: null,
        toTruckUserId: technician.id,
        quantity: 2,
      });
    }
  }
}
