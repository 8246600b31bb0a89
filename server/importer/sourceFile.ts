export interface ImportOptions {
  /** The file's modification time in milliseconds. Defaults to the current time. */
  modifiedAt?: number;
  /** Imports the file even if it is unchanged, and lets it replace the data of newer files. */
  force?: boolean;
}

export interface SourceFile {
  name: string;
  /** The modification time, capped at the current time. It orders files, whenever they arrive. */
  time: number;
  /** A stored file time after this does not count: it is in the future, or the import is forced. */
  maxTrustedTime: number;
}

export function createSourceFile(name: string, { modifiedAt, force }: ImportOptions): SourceFile {
  const now = Date.now();
  const time = Math.min(modifiedAt ?? now, now);
  return { name, time, maxTrustedTime: force ? time : now };
}

/** Whether data from a file modified at `storedTime` outranks `file`. A tie goes to `file`. */
export function isOlderThan(file: SourceFile, storedTime: number): boolean {
  return file.time < storedTime && storedTime <= file.maxTrustedTime;
}
