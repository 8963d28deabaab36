// Any free text in a crash can quote a patient, so a report is rebuilt from allow-listed fields.
import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE = /^(Abort|Aggregate|Axios|Range|Reference|Request|Syntax|Type|URI)?Error$/;
// The names to which Sentry rewrites the iOS bundle, the Android bundle and Expo's web chunks.
const BUNDLE_FILE_NAME =
  /^app:\/\/\/(main\.jsbundle|index\.android\.bundle|[\w%+[\]-]+-[0-9a-f]{32}\.js)$/;

export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment } = event;
  const exception = { values: event.exception?.values?.map(sanitizeException) };
  return { type, event_id, timestamp, level, platform, release, environment, exception };
}

function sanitizeException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE.test(type) ? type : 'Error',
    value: 'Message removed',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(sanitizeFrame) },
  };
}

/**
 * Sentry parses a line of a message, such as "at night (both hands)", as a frame with a function
 * and a file name. So only a position in a bundle is kept, and a source map restores the rest.
 */
function sanitizeFrame({ filename = '', lineno, colno }: StackFrame): StackFrame[] {
  const isBundlePosition = BUNDLE_FILE_NAME.test(filename) && colno !== undefined;
  return isBundlePosition ? [{ filename, lineno, colno }] : [];
}
