import pick from 'lodash/pick.js';
import {ProviderUnavailableError} from './provider-types.ts';

/** Properties of Node, PostgreSQL and SMTP errors that hold identifiers, never data. */
const DIAGNOSTIC_PROPERTIES = [
  'code',
  'syscall',
  'table',
  'column',
  'constraint',
  'routine',
  'command',
  'responseCode',
];
const STACK_FRAME_PREFIX = '    at ';
const MAX_CAUSE_DEPTH = 5;

/**
 * Returns a copy of `error` that is safe to log and report. Libraries quote their input in messages, so the copy has
 * only the class name, the diagnostic properties, the stack frames, and the same of each cause.
 */
export function redactError(error: unknown): Error {
  const redactedError = new Error(describeError(error, MAX_CAUSE_DEPTH));
  if (error instanceof Error) {
    redactedError.name = error.constructor.name;
    redactedError.stack = [String(redactedError), ...getStackFrames(error)].join('\n');
  }
  return redactedError;
}

function describeError(error: unknown, remainingDepth: number): string {
  if (!(error instanceof Error)) {
    return `thrown value of type ${typeof error}`;
  }
  const parts = Object.entries(pick(error, DIAGNOSTIC_PROPERTIES))
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`);
  // The providers write these messages without user data.
  if (error instanceof ProviderUnavailableError) {
    parts.unshift(error.message);
  }
  if (error.cause instanceof Error && remainingDepth > 0) {
    parts.push(`caused by ${error.cause.constructor.name}: ${describeError(error.cause, remainingDepth - 1)}`);
  }
  return parts.join(', ') || 'message redacted';
}

function getStackFrames({stack = '', message}: Error): string[] {
  const messageLines = new Set(message.split('\n'));
  return stack.split('\n').filter((line) => line.startsWith(STACK_FRAME_PREFIX) && !messageLines.has(line));
}
