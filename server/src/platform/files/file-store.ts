/** Keys are made by the server and hold only letters, digits, dots, dashes and underscores. */
export interface FileStore {
  /** Where it is, in words for the operator. */
  place: string;
  /** Resolves only once the whole file is on disk. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null if there is no such file. */
  get(key: string): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
  /** Every key, in no order. */
  list(): AsyncIterable<string>;
}

export function isFileKey(key: string): boolean {
  return /^[\w-][\w.-]*$/.test(key);
}
