export interface RangeRequest {
  url: string;
  firstByte: number;
  /** Included in the range. May lie beyond the end of the file. */
  lastByte: number;
  signal: AbortSignal;
  onProgress(bytesReceived: number): void;
}

/** The folder that downloaded models are kept in. */
export interface ModelFiles {
  freeBytes(): number;
  uri(name: string): string;
  /** 0 for a file that does not exist. */
  size(name: string): number;
  /** Streams any 2xx response into the file, whether or not it is the range that was asked for. */
  download(name: string, request: RangeRequest): Promise<void>;
  /** Adds one file to the end of another. The first passes through memory, so it must be small. */
  append(from: string, to: string): Promise<void>;
  /** Replaces any file that has the new name. */
  move(from: string, to: string): Promise<void>;
  /** Does nothing for a file that does not exist. */
  remove(name: string): void;
}
