import type { AbuseReason } from '@domain/abuse-reason';
import type { ReportTarget } from '@domain/safety';

import type { SessionScope } from '@/lib/session/session-scope';

export interface ReportsStore {
  sendReport: (target: ReportTarget, reason: AbuseReason) => Promise<void>;
}

export function createReportsStore({ backend }: SessionScope): ReportsStore {
  return {
    async sendReport(target, reason) {
      await backend.callFunction('reportAbuse', { target, reason });
    },
  };
}
