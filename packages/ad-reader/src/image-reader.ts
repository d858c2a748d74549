export interface ImageReader {
  /**
   * Resolves with the listing fields of the JPEG, PNG or HEIC file at `imagePath`. The caller validates the payload.
   * Aborting `signal` stops the work and rejects.
   */
  readImage(imagePath: string, signal: AbortSignal): Promise<unknown>;
  close(): Promise<void>;
}
