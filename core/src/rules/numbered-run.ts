export const MAX_RUN_LENGTH = 1000;

export type NumberedRun =
  | { names: string[]; problem?: undefined }
  | { names?: undefined; problem: 'not_a_run' | 'reversed' | 'too_long' };

/** Splitting at it gives text at the even indexes and numbers at the odd ones. */
const NUMBER = /(\d{1,9})/;

/**
 * Lists the names from `firstName` to `lastName`, which must differ in one number only: P01 to P80,
 * 2.01 to 2.40, or 1A to 20A. The first name gives the case and the leading zeros.
 */
export function expandNumberedRun(firstName: string, lastName: string): NumberedRun {
  const firstParts = firstName.split(NUMBER);
  const lastParts = lastName.split(NUMBER);
  const [counterIndex, ...otherIndexes] = [...firstParts.keys()].filter(
    (index) => firstParts[index]?.toLowerCase() !== lastParts[index]?.toLowerCase(),
  );
  const differsInOneNumber =
    firstParts.length === lastParts.length &&
    counterIndex !== undefined &&
    counterIndex % 2 === 1 &&
    otherIndexes.length === 0;
  if (!differsInOneNumber) return { problem: 'not_a_run' };

  const firstDigits = firstParts[counterIndex] ?? '';
  const length = Number(lastParts[counterIndex]) - Number(firstDigits) + 1;
  if (length < 2) return { problem: 'reversed' };
  if (length > MAX_RUN_LENGTH) return { problem: 'too_long' };

  const prefix = firstParts.slice(0, counterIndex).join('');
  const suffix = firstParts.slice(counterIndex + 1).join('');
  const names = Array.from({ length }, (_, offset) => {
    const digits = String(Number(firstDigits) + offset).padStart(firstDigits.length, '0');
    return prefix + digits + suffix;
  });
  return { names };
}
