import fc from 'fast-check';

// Reads calendar fields from Intl and finds instants by search. It shares no code with `core`,
// which computes with UTC offsets.

export const STEP_MS = 15 * 60_000;
const DAY_MS = 96 * STEP_MS;
const YEAR_START_MS = Date.parse('2027-01-01T00:00:00Z');

const UNUSUAL_ZONES = [
  'Europe/Paris',
  'America/Los_Angeles',
  'Australia/Lord_Howe', // Changes by 30 minutes.
  'Antarctica/Troll', // Changes by 2 hours.
  'Asia/Kathmandu',
  'Pacific/Chatham',
  'America/St_Johns',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Africa/Casablanca',
  // These skip or repeat the hour before or after midnight.
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'Africa/Cairo',
  'Asia/Beirut',
  'Atlantic/Azores',
];

const formatByZone = new Map<string, Intl.DateTimeFormat>();

export function readClock(instant: Date | number, timeZone: string) {
  if (!formatByZone.has(timeZone)) {
    // Swedish formats as "2027-06-08 07:00".
    const options = { timeZone, dateStyle: 'short', timeStyle: 'short' } as const;
    formatByZone.set(timeZone, new Intl.DateTimeFormat('sv-SE', options));
  }
  const [date, hour, minute] = formatByZone.get(timeZone)!.format(instant).split(/[ :]/);
  return { date, minuteOfDay: Number(hour) * 60 + Number(minute) };
}

export function addCalendarDays(date: string, dayCount: number) {
  const [year, month, day] = date.split('-').map(Number);
  return readClock(Date.UTC(year, month - 1, day + dayCount), 'UTC').date;
}

/** Every quarter-hour instant whose local date is `date`, in order. */
export function listQuarterHours(date: string, timeZone: string) {
  const searchStartMs = Date.parse(date) - DAY_MS;
  return Array.from(
    { length: 3 * 96 },
    (_, index) => new Date(searchStartMs + index * STEP_MS),
  ).filter((instant) => readClock(instant, timeZone).date === date);
}

/** The starts of the UTC days of 2027 during which the zone's clocks change. */
function listClockChangeDays(timeZone: string) {
  return Array.from({ length: 365 }, (_, index) => YEAR_START_MS + index * DAY_MS).filter(
    (dayMs) =>
      readClock(dayMs, timeZone).minuteOfDay !== readClock(dayMs + DAY_MS, timeZone).minuteOfDay,
  );
}

function generateInstants(firstMs: number, dayCount: number) {
  const stepIndexes = fc.noBias(fc.nat(dayCount * 96));
  const remainders = fc.oneof(fc.constantFrom(0, STEP_MS - 1), fc.nat(STEP_MS - 1));
  return fc
    .tuple(stepIndexes, remainders)
    .map(([stepIndex, remainderMs]) => new Date(firstMs + stepIndex * STEP_MS + remainderMs));
}

const nearClockChanges = UNUSUAL_ZONES.flatMap((timeZone) =>
  listClockChangeDays(timeZone).map((dayMs) =>
    fc.record({ timeZone: fc.constant(timeZone), now: generateInstants(dayMs - DAY_MS / 2, 2) }),
  ),
);

function generateInZones(timeZones: string[]) {
  return fc.record({
    timeZone: fc.constantFrom(...timeZones),
    now: generateInstants(YEAR_START_MS, 3 * 365),
  });
}

/** A zone and an instant; three in five are within 36 hours of a clock change. */
export const zonedInstants = fc.oneof(
  { weight: 3, arbitrary: fc.oneof(...nearClockChanges) },
  generateInZones(UNUSUAL_ZONES),
  generateInZones(Intl.supportedValuesOf('timeZone')),
);
