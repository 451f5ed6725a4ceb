// All the English strings.
import { gatherStrings } from '../translation';
import * as areas from './areas';

export const en = gatherStrings(areas);
