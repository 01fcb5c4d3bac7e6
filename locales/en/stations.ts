import type { stations as source } from '../ja/stations';
import type { Translation } from '../types';

export const stations: Translation<typeof source> = {};
