// Crash reports, sent to Sentry only when the operator has set a DSN.
import * as Sentry from '@sentry/react-native';
import { scrubEvent } from '@/utils/scrubEvent';

export function startCrashReports(dsn: string | null): (error: unknown) => void {
  if (!dsn) return () => undefined;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record touches and requests, and native crashes skip `beforeSend`.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeSend: scrubEvent,
  });
  return (error) => void Sentry.captureException(error);
}
