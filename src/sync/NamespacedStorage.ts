import type { KeyValuePair, KeyValueStorage } from '@/services/syncServices.types';

export class StorageError extends Error {
  constructor(message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'StorageError';
  }
}

/** The prefix of every key that holds data of `userId`, in any format version. */
export function getUserPrefix(userId: string): string {
  return `pinfolk:user:${userId}:`;
}

/** The keys of a `KeyValueStorage` that start with `prefix`. Failures are `StorageError`s. */
export class NamespacedStorage {
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  readAllValues(): Promise<Map<string, string>> {
    return this.runAccess('read', async () => {
      const keys = await this.getKeys();
      const values = await this.storage.getMany(keys);
      const valuesByName = new Map<string, string>();
      keys.forEach((key, index) => {
        const value = values[index];
        if (value) valuesByName.set(key.slice(this.prefix.length), value);
      });
      return valuesByName;
    });
  }

  async writeValues(pairs: KeyValuePair[]): Promise<void> {
    if (pairs.length === 0) return;
    await this.runAccess('write', () =>
      this.storage.setMany(pairs.map(([name, value]) => [this.prefix + name, value])),
    );
  }

  async removeValues(names: string[]): Promise<void> {
    if (names.length === 0) return;
    await this.runAccess('remove', () =>
      this.storage.removeMany(names.map((name) => this.prefix + name)),
    );
  }

  async removeAllValues(): Promise<void> {
    const keys = await this.runAccess('read', () => this.getKeys());
    await this.removeValues(keys.map((key) => key.slice(this.prefix.length)));
  }

  /** Refuses all further access, so that a late response cannot write after sign-out. */
  closeStorage(): void {
    this.isClosed = true;
  }

  private async getKeys(): Promise<string[]> {
    return (await this.storage.getKeys()).filter((key) => key.startsWith(this.prefix));
  }

  private async runAccess<Result>(
    action: string,
    accessStorage: () => Promise<Result>,
  ): Promise<Result> {
    if (this.isClosed)
      throw new StorageError(`Cannot ${action} ${this.prefix}* after closeStorage()`);
    try {
      return await accessStorage();
    } catch (error) {
      throw new StorageError(`Failed to ${action} ${this.prefix}*`, error);
    }
  }
}
