// All the Sorani strings.
import type { en } from '../en/strings';
import { gatherStrings, type Translation } from '../translation';
import * as areas from './areas';

export const ckb: Translation<typeof en> = gatherStrings(areas);
