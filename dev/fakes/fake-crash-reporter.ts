import type { CrashReporter } from '@/types/adapters.type';

export interface FakeCrashReporter extends CrashReporter {
  userId: string | null;
  readonly reportedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reporter: FakeCrashReporter = {
    userId: null,
    reportedErrors: [],
    setUserId(userId) {
      reporter.userId = userId;
    },
    reportError: (error) => void reporter.reportedErrors.push(error),
  };
  return reporter;
}

export const consoleCrashReporter: CrashReporter = {
  setUserId: () => undefined,
  reportError: (error) => console.error(error),
};
