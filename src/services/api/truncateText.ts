/** Never splits a surrogate pair, because half of one cannot be encoded in a URL or as UTF-8. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
