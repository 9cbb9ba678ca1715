import type { CustomerBalance, InventoryPartDetail } from '../../src/api/schema';
import { findMiscounted, findMismatch, reportCheck } from './checks';
import type { Installation } from './installation';
import type { SavedWork } from './savedWork';
import type { Shop } from './shop';

const RECORD_KINDS = [
  ['completedCallIds', 'completed calls', "SELECT id FROM jobs WHERE status = 'completed'"],
  ['laborEntryIds', 'labor entries', 'SELECT id FROM labor_entries WHERE is_final'],
  ['partIds', 'parts', 'SELECT id FROM part_usages'],
  ['photoIds', 'photos', 'SELECT id FROM photos'],
  ['invoiceIds', 'invoices', "SELECT id FROM invoices WHERE status = 'issued'"],
  ['paymentIds', 'payments', 'SELECT id FROM payments'],
] as const;

export async function checkNothingIsLost(
  { postgres }: Installation,
  shop: Shop,
  saved: SavedWork,
): Promise<void> {
  for (const [field, name, sql] of RECORD_KINDS) {
    const problems = findMiscounted(saved[field], await postgres.queryValues(sql));
    reportCheck(`${saved[field].length} ${name} are stored`, problems);
  }
  const photoIds = await postgres.queryValues<string>('SELECT id FROM photos');
  reportCheck('every stored photo downloads in both sizes', await findBrokenPhotos(shop, photoIds));
}

export async function checkNothingIsDuplicated(
  { postgres }: Installation,
  { dispatcher: { client }, customerId, catalogPartId }: Shop,
  saved: SavedWork,
): Promise<void> {
  const problems: string[] = [];
  for (const [field, , sql] of RECORD_KINDS) {
    problems.push(...findMiscounted(await postgres.queryValues(sql), saved[field]));
  }
  reportCheck('every stored record was saved by a user', problems);

  for (const table of ['jobs', 'invoices']) {
    const numbers = await postgres.queryValues<number>(`SELECT number FROM ${table}`);
    const expected = numbers.map((_, index) => index + 1);
    reportCheck(`${table} are numbered without gaps`, findMiscounted(expected, numbers));
  }

  const { data: stock } = await client.get<InventoryPartDetail>(
    `/inventory/parts/${catalogPartId}`,
  );
  const expectedQuantity = saved.stockReceiptCount - saved.partIds.length;
  reportCheck(
    'stock equals receipts less use',
    findMismatch(expectedQuantity, stock.part.totalQuantity),
  );
  const { data: balance } = await client.get<CustomerBalance>(`/customers/${customerId}/balance`);
  reportCheck('payments equal invoices', findMismatch(0, balance.balanceCents));
}

async function findBrokenPhotos({ dispatcher }: Shop, photoIds: string[]): Promise<string[]> {
  const problems: string[] = [];
  for (const path of photoIds.flatMap(id => [`/photos/${id}`, `/photos/${id}?size=thumbnail`])) {
    await dispatcher.client.get(path).catch((error: Error) => problems.push(`${path}: ${error}`));
  }
  return problems;
}
