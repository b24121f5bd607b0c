import type { Role } from '../../src/modules/users/users.tables.ts';

export const DEMO_PASSWORD = 'tailstead-demo';

export const DEMO_ACCOUNTS: Record<Role, { name: string; email: string; phone: string }> = {
  admin: { name: 'Dana Whitfield', email: 'admin@demo.example', phone: '+17075550101' },
  staff: { name: 'Marco Reyes', email: 'staff@demo.example', phone: '+17075550102' },
  vet: { name: 'Priya Nair', email: 'vet@demo.example', phone: '+17075550103' },
  officer: { name: 'Tom Okafor', email: 'officer@demo.example', phone: '+17075550104' },
  coordinator: { name: 'Hannah Lindqvist', email: 'coordinator@demo.example', phone: '+17075550105' },
  bookkeeper: { name: 'Ruth Adler', email: 'bookkeeper@demo.example', phone: '+17075550106' },
  volunteer: { name: 'Jamie Chen', email: 'volunteer@demo.example', phone: '+17075550107' },
};
