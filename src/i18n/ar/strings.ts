// All the Arabic strings.
import type { en } from '../en/strings';
import { gatherStrings, type Translation } from '../translation';
import * as areas from './areas';

export const ar: Translation<typeof en> = gatherStrings(areas);
