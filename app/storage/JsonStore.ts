import * as z from 'zod/mini';

import type { KeyValueStore } from '@/app/services/keyValueStore';

import { QUARANTINE_PREFIX } from './keys';

const FORMAT_VERSION = 1;

/** Android writes a value of over 2 MiB, but never reads it back. Large values are ASCII. */
const MAX_VALUE_LENGTH = 2_000_000;

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Versioned JSON values in a `KeyValueStore`. It quarantines a value that fails its schema. */
export class JsonStore {
  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keys: Set<string>,
  ) {}

  static async open(keyValueStore: KeyValueStore): Promise<JsonStore> {
    return new JsonStore(keyValueStore, new Set(await keyValueStore.getAllKeys()));
  }

  getKeys(prefix = ''): string[] {
    return [...this.keys].filter((key) => key.startsWith(prefix));
  }

  /** The number of quarantined values whose key started with `prefix`. */
  countQuarantined(prefix = ''): number {
    return this.getKeys(QUARANTINE_PREFIX + prefix).length;
  }

  /**
   * Null when `key` is absent or its value was quarantined. `beforeQuarantine` finishes before the
   * value moves, so a crash cannot skip it. Rejects a value that a newer release wrote.
   */
  async readValue<T>(
    key: string,
    schema: z.ZodMiniType<T>,
    beforeQuarantine?: () => Promise<void>,
  ): Promise<T | null> {
    const text = this.keys.has(key) ? await this.keyValueStore.getItem(key) : null;
    if (text === null) return null;

    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    if (envelope && envelope.version > FORMAT_VERSION) {
      throw new Error(`format version must be at most ${FORMAT_VERSION}, got ${envelope.version}`);
    }
    const result = schema.safeParse(envelope?.data);
    if (result.success) return result.data;

    await beforeQuarantine?.();
    await this.writeText(`${QUARANTINE_PREFIX}${key}/${this.countQuarantined(key)}`, text);
    await this.removeValues([key]);
    return null;
  }

  writeValue(key: string, data: unknown): Promise<void> {
    return this.writeText(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    await this.keyValueStore.removeItems(keys);
    for (const key of keys) this.keys.delete(key);
  }

  private async writeText(key: string, text: string): Promise<void> {
    if (text.length > MAX_VALUE_LENGTH) {
      throw new Error(`length of ${key} must be at most ${MAX_VALUE_LENGTH}, got ${text.length}`);
    }
    await this.keyValueStore.setItem(key, text);
    this.keys.add(key);
  }
}
