// `npm run dev`: the server on the development database, with every client and a mail sink.
import { resolve } from 'node:path';
import concurrently from 'concurrently';
import getPort from 'get-port';
import { ADMIN_LOGIN, DEV_PASSWORD, DISPATCHER_LOGIN, TECHNICIAN_LOGINS } from './logins';
import { seedShop } from './seed/seedShop';
import { buildServer } from './server/binary';
import { ensureDatabase, runQuery } from './server/databases';
import { getMailEnvironment, startMailSink } from './server/mailSink';
import {
  DATABASE_URL,
  exitWithMessage,
  REDIS_URL,
  requireGo,
  requireRedis,
} from './server/prerequisites';
import { startServerProcess } from './server/serverProcess';

const DATA_DIRECTORY = '.dev-data';
const LISTEN_ADDRESS = process.env.LISTEN_ADDRESS ?? '127.0.0.1:8080';
const SERVER_PORT = Number(LISTEN_ADDRESS.split(':').at(-1));
const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

async function startDevelopment(): Promise<void> {
  const databaseName = new URL(DATABASE_URL).pathname.slice(1);
  requireGo();
  await requireRedis();
  await ensureDatabase(databaseName);
  if ((await getPort({ port: SERVER_PORT })) !== SERVER_PORT) {
    exitWithMessage(`Port ${SERVER_PORT} is in use. Free it or set LISTEN_ADDRESS.`);
  }
  const [officePort, previewPort, mailPort] = await Promise.all(
    [5173, 5174, 2525].map(port => getPort({ port })),
  );

  console.log('Building the server...');
  buildServer();
  const stopMailSink = await startMailSink(mailPort, `${DATA_DIRECTORY}/mail`);
  const stopServer = await startServerProcess({
    JWT_SECRET: 'development-secret-for-loopback-only',
    PUBLIC_URL: `http://localhost:${officePort}`,
    PHOTO_DIRECTORY: resolve(DATA_DIRECTORY, 'photos'),
    ...getMailEnvironment(mailPort),
    ...(process.env as Record<string, string>),
    DATABASE_URL,
    REDIS_URL,
    LISTEN_ADDRESS,
  });

  try {
    const companies = await runQuery(databaseName, 'SELECT 1 FROM companies LIMIT 1');
    if (companies.length === 0) {
      console.log('Seeding the sample shop...');
      await seedShop(SERVER_URL, DATABASE_URL);
    }
    printAddresses(officePort, previewPort);
    await runClients(officePort, previewPort);
  } finally {
    await stopServer();
    await stopMailSink();
  }
}

/** Resolves once Ctrl-C, or the exit of one client, has stopped all of them. */
async function runClients(officePort: number, previewPort: number): Promise<void> {
  const env = { API_PROXY_TARGET: SERVER_URL };
  const viteFlags = '--strictPort --logLevel warn --clearScreen false';
  const { result } = concurrently(
    [
      { name: 'metro', command: 'react-native start --no-interactive' },
      { name: 'office', command: `vite web --port ${officePort} ${viteFlags}`, env },
      { name: 'preview', command: `vite dev/preview --port ${previewPort} ${viteFlags}`, env },
    ],
    { prefix: 'name', killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

function printAddresses(officePort: number, previewPort: number): void {
  console.log(`
  Phone preview  http://localhost:${previewPort}/
  Office         http://localhost:${officePort}/office/
  API            ${SERVER_URL}
  Sent mail      ${DATA_DIRECTORY}/mail

  Technician     ${TECHNICIAN_LOGINS[0].email}
  Dispatcher     ${DISPATCHER_LOGIN.email}
  Administrator  ${ADMIN_LOGIN.email}
  Password       ${DEV_PASSWORD}
`);
}

startDevelopment();
