/** Returns the prefixes of `text` with at least `minLength` characters, longest first. */
export function listPrefixes(text: string, minLength = 1): string[] {
  const prefixes: string[] = [];
  for (let length = text.length; length >= minLength; length--) {
    prefixes.push(text.slice(0, length));
  }
  return prefixes;
}

/** Returns the suffixes of `text` with at least `minLength` characters, longest first. */
export function listSuffixes(text: string, minLength = 1): string[] {
  return listPrefixes(text, minLength).map(({ length }) => text.slice(-length));
}

/**
 * Drops the first `characterCount` characters of the joined `segments`. The first element of the
 * result is the rest of the segment that was cut, and is empty for a cut at a segment boundary.
 */
export function dropCharacters(segments: string[], characterCount: number): string[] {
  if (characterCount === 0) return ['', ...segments];
  let remainingCount = characterCount;
  let index = 0;
  while (remainingCount > segments[index].length) remainingCount -= segments[index++].length;
  return [segments[index].slice(remainingCount), ...segments.slice(index + 1)];
}
