/** For a mutation whose response the caller handles: keeps it out of the store. */
export const UNTRACKED_REQUEST = { track: false };

/** For a query whose response the caller handles: always asks the server. */
export const FRESH_REQUEST = { forceRefetch: true, subscribe: false };
