import Bugsnag, {type Event} from '@bugsnag/react-native';
import type {CrashReportService} from '../platform/device-services.ts';

/** The sections in which Bugsnag stores a thrown value, or a `cause`, that is not an Error. */
const THROWN_VALUE_SECTIONS = ['notify()', 'ErrorUtils globalHandler', 'promise rejection tracking', 'error cause'];
const CODE_FILE_PATTERN = /(\.(js)?bundle|InternalBytecode\.js|^\(?native\)?)$/;

/** Breadcrumbs, sessions and device IDs are disabled natively, in CrashReporting.kt and CrashReporting.swift. */
function removeUserContent(event: Event): void {
  for (const error of event.errors) {
    // A message can quote note text, a URL or a token.
    error.errorMessage = '';
    // The stack parser reads a message line such as "at 10:30" as a frame.
    error.stacktrace = error.stacktrace.filter((frame) => CODE_FILE_PATTERN.test(frame.file));
  }
  for (const section of THROWN_VALUE_SECTIONS) {
    event.clearMetadata(section);
  }
}

/** Requires the native Bugsnag client, which only release builds start. */
export function startCrashReporting(): CrashReportService {
  Bugsnag.start({onError: removeUserContent});
  return {
    setUserId(userId) {
      Bugsnag.setUser(userId ?? undefined);
    },
    reportError(error) {
      Bugsnag.notify(error instanceof Error ? error : new Error(`Thrown value has type ${typeof error}`));
    },
  };
}
