/** A map with several values per key. A single value is stored without an array, to save memory. */
export class MultiMap<Key, Value extends object> {
  private readonly entries = new Map<Key, Value | Value[]>();

  /** `value` must not be an array. Adding it again under the same `key` has no effect. */
  add(key: Key, value: Value): void {
    const values = this.get(key);
    if (values.length === 0) this.entries.set(key, value);
    else if (!values.includes(value)) this.entries.set(key, values.concat(value));
  }

  has(key: Key): boolean {
    return this.entries.has(key);
  }

  get(key: Key): Value[] {
    const entry = this.entries.get(key) ?? [];
    return Array.isArray(entry) ? entry : [entry];
  }
}
