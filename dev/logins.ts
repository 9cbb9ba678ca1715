import type { Credentials, Role } from '../src/api/schema';

export interface DevLogin extends Credentials {
  name: string;
  role: Role;
}

export const DEV_PASSWORD = 'summit-rentals';

function buildLogin(name: string, role: Role): DevLogin {
  return {
    name,
    role,
    email: `${name.split(' ')[0].toLowerCase()}@summit.example`,
    password: DEV_PASSWORD,
  };
}

export const ADMIN_LOGIN = buildLogin('Avery Stone', 'admin');
export const DISPATCHER_LOGIN = buildLogin('Dana Whitfield', 'dispatcher');
export const TECHNICIAN_LOGINS = ['Marco Ortiz', 'Priya Raman', 'Caleb Novak', 'Joy Adeyemi'].map(
  name => buildLogin(name, 'technician'),
);
