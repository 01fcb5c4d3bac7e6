import type { Adapters } from './adapters';
import type { ResponseCache } from './cache/responseCache';

/** The extra argument of every thunk and query. */
export interface Services {
  adapters: Adapters;
  responseCache: ResponseCache;
}
