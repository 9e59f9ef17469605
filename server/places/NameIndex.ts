import { MultiMap } from './MultiMap';

/** A map from search keys to values that also completes prefixes. */
export class NameIndex<Value extends object> extends MultiMap<string, Value> {
  private readonly keysByInitial = new Map<string, string[]>();

  override add(key: string, value: Value): void {
    if (!this.has(key)) {
      const keys = this.keysByInitial.get(key[0]);
      if (keys) keys.push(key);
      else this.keysByInitial.set(key[0], [key]);
    }
    super.add(key, value);
  }

  findByPrefix(prefix: string): Value[] {
    const keys = this.keysByInitial.get(prefix[0]) ?? [];
    return this.listValues(keys.filter((key) => key.startsWith(prefix)));
  }

  /** Scans all keys, so it suits only a small index. */
  findBySubstring(text: string): Value[] {
    const keyGroups = [...this.keysByInitial.values()];
    return this.listValues(keyGroups.flatMap((keys) => keys.filter((key) => key.includes(text))));
  }

  private listValues(keys: string[]): Value[] {
    return [...new Set(keys.flatMap((key) => this.get(key)))];
  }
}
