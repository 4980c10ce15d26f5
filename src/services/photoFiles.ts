/** Photos are found by file name, since the folder's own address can change with an update. */
export interface PhotoFiles {
  uriOf(fileName: string): string;
  /** Moves a temporary file into the gallery's folder. */
  keep(temporaryUri: string, fileName: string): Promise<void>;
  read(uri: string): Promise<Uint8Array>;
  share(uri: string): Promise<void>;
  /** Does nothing for a file that is already gone. */
  remove(uri: string): Promise<void>;
  /** Removes the gallery's folder and any temporary stills. */
  removeAll(): Promise<void>;
}
