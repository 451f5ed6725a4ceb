// Refuses the PINs that a thief tries first. Only a new PIN is checked.
import { DONE, refuse, type Result } from '../result';

const RUNS = ['012345678901234', '987654321098765'];
// 121212, 123123, 111222 and 112233.
const REPEATS = /^(?:(\d\d)\1\1|(\d{3})\2|(\d)\3\3(\d)\4\4|(?:(\d)\5){3})$/;

function formsOfDate(date: string): string[] {
  const [year = '', month = '', day = ''] = date.split('-');
  const lengthsOf = (part: string): string[] => [part, String(Number(part))];
  return [year, year.slice(2)].flatMap((y) =>
    lengthsOf(month).flatMap((m) =>
      [...lengthsOf(day), ''].flatMap((d) => [d + m + y, m + d + y, y + m + d]),
    ),
  );
}

export function checkPinStrength(pin: string, birthDate: string | null): Result {
  if (RUNS.some((run) => run.includes(pin))) return refuse('pin-run');
  if (REPEATS.test(pin)) return refuse('pin-repeats');
  return birthDate && formsOfDate(birthDate).includes(pin) ? refuse('pin-birth-date') : DONE;
}
