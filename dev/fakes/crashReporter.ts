import type { CrashReporter } from '@/services/adapters';

export const noOpCrashReporter: CrashReporter = {
  setUserId: () => undefined,
  recordError: () => undefined,
};
