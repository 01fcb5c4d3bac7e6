/** With both variables set, the tests use a preview and an API that are already running. */
export const APP_URL = process.env.E2E_APP_URL ?? 'http://127.0.0.1:8181';
export const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:8180';
export const IS_STACK_EXTERNAL = Boolean(process.env.E2E_APP_URL && process.env.E2E_API_URL);

function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/minoribi');
  if (!IS_STACK_EXTERNAL) url.pathname = '/minoribi_e2e';
  return url.toString();
}

/** The database behind API_URL. The tests' own is dropped and seeded at each run. */
export const DATABASE_URL = getDatabaseUrl();
