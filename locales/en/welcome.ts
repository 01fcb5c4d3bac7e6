import type { welcome as source } from '../ja/welcome';
import type { Translation } from '../types';

export const welcome: Translation<typeof source> = {};
