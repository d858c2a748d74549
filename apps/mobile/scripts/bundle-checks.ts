import {BuildError} from './build-settings.ts';

const MAX_CODE_BYTE_LENGTH = 6_000_000;
export const MAX_FACILITY_BYTE_LENGTH = 2_500_000;
const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|test)\/|\.test\.\w+$|(^|\/)generated\/dev-/;

export interface BundleSizes {
  /** The bytecode without the facility data. */
  codeByteLength: number;
  facilityByteLength: number;
}

/** `sourcePaths` are the `sources` of a source map, relative to the repository. */
export function assertNoDevelopmentCode(sourcePaths: string[]): void {
  const developmentPaths = sourcePaths.filter(
    (sourcePath) => !sourcePath.includes('node_modules/') && DEVELOPMENT_PATH_PATTERN.test(sourcePath),
  );
  if (developmentPaths.length > 0) {
    throw new BuildError(`The release bundle contains development code: ${developmentPaths.join(', ')}`);
  }
}

export function assertSizeLimits({codeByteLength, facilityByteLength}: BundleSizes): void {
  if (codeByteLength > MAX_CODE_BYTE_LENGTH) {
    throw new BuildError(`codeByteLength ${codeByteLength} exceeds ${MAX_CODE_BYTE_LENGTH}`);
  }
  if (facilityByteLength > MAX_FACILITY_BYTE_LENGTH) {
    throw new BuildError(`facilityByteLength ${facilityByteLength} exceeds ${MAX_FACILITY_BYTE_LENGTH}`);
  }
}
