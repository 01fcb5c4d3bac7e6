import type { about as source } from '../ja/about';
import type { Translation } from '../types';

export const about: Translation<typeof source> = {
  guide: { title: 'How it works' },
  licenses: { title: 'Licences' },
};
