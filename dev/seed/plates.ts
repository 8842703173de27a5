import { callHandler, getCyclicItem, type SeedContext } from './seed-context';

const LETTER_PAIRS = ['AB', 'CD', 'FK', 'GH', 'EL', 'DM', 'BT', 'GR', 'FW', 'CZ', 'EN'];

/** Most colleagues have given their plate. */
export async function seedPlates({ server, logins, colleagues }: SeedContext): Promise<void> {
  const drivers = [logins.mira, logins.ravi, ...colleagues.filter((_, index) => index % 9 !== 8)];
  for (const [index, driver] of drivers.entries()) {
    const digits = 100 + ((104 + 137 * index) % 900);
    const plate = `${getCyclicItem(LETTER_PAIRS, index)}-${digits}-${getCyclicItem(LETTER_PAIRS, 3 * index + 1)}`;
    await callHandler(server, driver, 'updateProfile', { plate });
  }
}
