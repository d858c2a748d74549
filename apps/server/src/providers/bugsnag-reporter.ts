import Bugsnag from '@bugsnag/node';
import type {ErrorContext, ErrorReporter} from './provider-types.ts';
import {redactError} from './redact-error.ts';

/** During a database outage every request fails, and each report would otherwise open its own connection. */
const MAX_PENDING_REPORT_COUNT = 20;

interface BugsnagOptions {
  apiKey: string;
  /** Undefined selects the hosted service that `apiKey` belongs to. */
  notifyUrl: string | undefined;
}

interface BugsnagReporter extends ErrorReporter {
  /** Resolves once each pending report has been delivered or has failed. */
  flushReports(): Promise<void>;
}

/** A report holds the redacted error, the operation and the user ID. Nothing is captured automatically. */
export function createBugsnagReporter({apiKey, notifyUrl}: BugsnagOptions): BugsnagReporter {
  const client = Bugsnag.createClient({
    apiKey,
    // Bugsnag requires both endpoints, although no session is ever sent.
    endpoints: notifyUrl === undefined ? undefined : {notify: notifyUrl, sessions: notifyUrl},
    appType: 'server',
    autoDetectErrors: false,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
  });
  const pendingReports = new Set<Promise<void>>();

  function sendReport(error: unknown, {operation, userId}: ErrorContext): Promise<void> {
    return new Promise((resolve) => {
      client.notify(
        redactError(error),
        (event) => {
          event.context = operation;
          event.severity = 'error';
          event.setUser(userId);
        },
        () => resolve(),
      );
    });
  }

  return {
    reportError(error, context) {
      if (pendingReports.size < MAX_PENDING_REPORT_COUNT) {
        const report = sendReport(error, context).finally(() => pendingReports.delete(report));
        pendingReports.add(report);
      }
    },
    async flushReports() {
      await Promise.all(pendingReports);
    },
  };
}
