import { createContext } from 'react';

import type { Adapters } from '@/services/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);
