export const TEST_PASSWORD = 'alder house demo';

export const TEST_LOGINS = {
  tomas: { displayName: 'Tomas Okafor', email: 'tomas@example.test', role: 'manager' },
  mira: { displayName: 'Mira Holt', email: 'mira@example.test', role: 'employee' },
  ines: { displayName: 'Inês Carvalho', email: 'ines@example.test', role: 'employee' },
  ravi: { displayName: 'Ravi Menon', email: 'ravi@example.test', role: 'employee' },
} as const;
