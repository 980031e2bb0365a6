// A stand-in for expo-file-system: jest.mock('expo-file-system', () => require('@/testing/fakeDisk')).

/** File sizes by address. */
export const disk = new Map<string, number>();

export const Paths = { document: 'file:///documents' };

export class File {
  uri: string;
  constructor(...parts: any[]) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri) ?? 0;
  }
  create() {}
  delete() {
    disk.delete(this.uri);
  }
  async move(to: File) {
    disk.set(to.uri, this.size);
    this.delete();
  }
}

export const Directory = File;
