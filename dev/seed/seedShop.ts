import type { CompanySettingsPatch } from '../../src/api/schema';
import { signInApiUser, type ApiUser } from '../api/apiUser';
import { ADMIN_LOGIN, DISPATCHER_LOGIN, TECHNICIAN_LOGINS, type DevLogin } from '../logins';
import { createCompany } from '../server/binary';
import type { SampleShop } from './sampleShop';
import { seedBilling } from './seedBilling';
import { seedCatalog, seedTruckStock } from './seedCatalog';
import { seedCustomers } from './seedCustomers';
import { seedAnnualSchedules, seedEngineSchedules, seedMachines } from './seedFleet';
import { seedHistory } from './seedHistory';
import { seedOpenCalls } from './seedOpenCalls';

const COMPANY_SETTINGS: CompanySettingsPatch = {
  address: '4180 Foundry Road\nTacoma, WA 98421',
  laborRateCents: 13500,
  taxRatePercent: 10.3,
  firstInvoiceNumber: 1041,
};

/** Creates a rental shop with six months of history, through the same API that its users call. */
export async function seedShop(serverUrl: string, databaseUrl: string): Promise<SampleShop> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  createCompany(databaseUrl, { name: 'Summit Rentals', timeZone, admin: ADMIN_LOGIN });
  const admin = await signInApiUser(serverUrl, ADMIN_LOGIN);
  await admin.client.patch('/company', COMPANY_SETTINGS);

  async function createUser(login: DevLogin): Promise<ApiUser> {
    await admin.client.post('/users', login);
    return signInApiUser(serverUrl, login);
  }

  const dispatcher = await createUser(DISPATCHER_LOGIN);
  const customers = await seedCustomers(dispatcher);
  const shop: SampleShop = {
    dispatcher,
    customers,
    technicians: await Promise.all(TECHNICIAN_LOGINS.map(createUser)),
    catalog: await seedCatalog(dispatcher),
    machines: await seedMachines(dispatcher, customers),
  };
  await seedEngineSchedules(shop);
  await seedAnnualSchedules(shop);
  await seedHistory(shop);
  await seedOpenCalls(shop);
  await seedTruckStock(shop);
  await seedBilling(dispatcher, databaseUrl);
  // The dispatch board shows when each phone last synced.
  await Promise.all(shop.technicians.map(technician => technician.client.get('/sync')));
  return shop;
}
