import {describe, expect, test} from 'vitest';
import {assertNoDevelopmentCode, assertSizeLimits} from './bundle-checks.ts';

describe('assertNoDevelopmentCode', () => {
  test.each([
    '/apps/mobile/dev/fake-identity.ts',
    '/apps/mobile/test/support/node-services.ts',
    '/apps/mobile/generated/dev-facilities.json',
    '/packages/domain/src/notes/scores.test.ts',
  ])('rejects %s', (sourcePath) => {
    expect(() => assertNoDevelopmentCode(['/apps/mobile/index.js', sourcePath])).toThrow(sourcePath);
  });

  test.each(['/apps/mobile/src/platform/device-services.ts', '/node_modules/library/dev/index.js'])(
    'accepts %s',
    (sourcePath) => {
      expect(() => assertNoDevelopmentCode([sourcePath])).not.toThrow();
    },
  );
});

describe('assertSizeLimits', () => {
  test('accepts sizes at the limits', () => {
    expect(() => assertSizeLimits({codeByteLength: 6_000_000, facilityByteLength: 2_500_000})).not.toThrow();
  });

  test('rejects code over 6 MB', () => {
    expect(() => assertSizeLimits({codeByteLength: 6_000_001, facilityByteLength: 0})).toThrow('codeByteLength');
  });

  test('rejects facility data over 2.5 MB', () => {
    expect(() => assertSizeLimits({codeByteLength: 0, facilityByteLength: 2_500_001})).toThrow('facilityByteLength');
  });
});
