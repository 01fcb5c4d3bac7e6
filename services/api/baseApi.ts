import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

/** generated.ts injects the endpoints. The state is reset whenever a session ends. */
export const baseApi = createApi({
  baseQuery,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
