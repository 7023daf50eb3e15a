import type * as z from 'zod/mini';

import type { JsonStore } from './JsonStore';

/** One key and a copy of its value. The copy changes only after a write has succeeded. */
export class StoredValue<T> {
  constructor(
    private readonly jsonStore: JsonStore,
    readonly key: string,
    private readonly schema: z.ZodMiniType<T>,
    private currentValue: T,
  ) {}

  get value(): T {
    return this.currentValue;
  }

  async load(beforeQuarantine?: () => Promise<void>): Promise<void> {
    const storedValue = await this.jsonStore.readValue(this.key, this.schema, beforeQuarantine);
    this.currentValue = storedValue ?? this.currentValue;
  }

  /** Rejects a `value` that fails the schema, because the next launch would quarantine it. */
  async save(value: T): Promise<void> {
    await this.jsonStore.writeValue(this.key, this.schema.parse(value));
    this.currentValue = value;
  }
}
