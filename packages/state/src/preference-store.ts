import type { ZodType } from 'zod';

interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
}

/** A value kept as JSON in the key-value store. Declare each one once, at module level. */
export interface Preference<Value> {
  key: string;
  schema: ZodType<Value>;
  /** Used when nothing is stored, or the stored value does not match `schema`. */
  defaultValue: Value;
}

export interface PreferenceStore {
  getValue<Value>(preference: Preference<Value>): Value;
  setValue<Value>(preference: Preference<Value>, value: Value): void;
  /** Reads every value again, after another process has written to the key-value store. */
  reloadValues: () => void;
  subscribe: (listener: () => void) => () => void;
}

export function definePreference<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Preference<Value> {
  return { key, schema, defaultValue };
}

export function createPreferenceStore(keyValueStore: KeyValueStore): PreferenceStore {
  const parsedValues = new Map<string, unknown>();
  const listeners = new Set<() => void>();

  function readValue<Value>({ key, schema, defaultValue }: Preference<Value>): Value {
    const json = keyValueStore.getString(key);
    if (json === undefined) return defaultValue;
    const result = schema.safeParse(JSON.parse(json));
    return result.success ? result.data : defaultValue;
  }

  return {
    getValue<Value>(preference: Preference<Value>) {
      if (!parsedValues.has(preference.key)) {
        parsedValues.set(preference.key, readValue(preference));
      }
      return parsedValues.get(preference.key) as Value;
    },
    setValue({ key }, value) {
      keyValueStore.setString(key, JSON.stringify(value));
      parsedValues.set(key, value);
      for (const listener of listeners) listener();
    },
    reloadValues() {
      parsedValues.clear();
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
