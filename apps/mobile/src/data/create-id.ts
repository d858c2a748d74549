import {v4} from 'uuid';

/** Requires `crypto.getRandomValues`, which the entry point installs on Hermes. */
export function createId(): string {
  return v4();
}
