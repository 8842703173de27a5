export const DEFAULT_TIME_ZONE = 'Europe/Paris';

/** The instant of a Paris summer time (UTC+2), computed without the code under test. */
export function getParisInstant(time: string, date = '2027-06-08') {
  return new Date(`${date}T${time}+02:00`).toISOString();
}

export function getParisRange(startTime: string, endTime: string, date?: string) {
  return { start: getParisInstant(startTime, date), end: getParisInstant(endTime, date) };
}

/** Tuesday 8 June 2027, 07:00 in Paris. */
export const DEFAULT_NOW = getParisInstant('07:00');
