import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const SERVER_BINARY = resolve('build/wrenchline');

export interface NewCompany {
  name: string;
  timeZone: string;
  admin: { name: string; email: string; password: string };
}

export function buildServer(): void {
  execFileSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './cmd/wrenchline'], {
    stdio: 'inherit',
  });
}

export function createCompany(databaseUrl: string, { name, timeZone, admin }: NewCompany): void {
  execFileSync(
    SERVER_BINARY,
    [
      'create-company',
      `--name=${name}`,
      `--time-zone=${timeZone}`,
      `--admin-name=${admin.name}`,
      `--admin-email=${admin.email}`,
    ],
    { input: admin.password, env: { ...process.env, DATABASE_URL: databaseUrl, BCRYPT_COST: '4' } },
  );
}
