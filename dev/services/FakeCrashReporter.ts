import type { CrashReporter } from '@/services/types';

export class FakeCrashReporter implements CrashReporter {
  userId: string | null = null;
  readonly errors: Error[] = [];

  setUserId = (userId: string | null) => {
    this.userId = userId;
  };

  recordError = (error: Error) => {
    this.errors.push(error);
  };
}
