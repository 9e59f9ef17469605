const MAX_QUOTED_LENGTH = 40;
const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/g;

/** Returns `title` in Japanese quotation marks, as one line of markdown that renders literally. */
export function quoteTitle(title: string): string {
  const characters = [...title.replace(/[\s\p{Cc}]+/gu, ' ').trim()];
  if (characters.length === 0) return '「タイトルなし」';
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  const text = characters.slice(0, MAX_QUOTED_LENGTH).join('');
  return `「${text.replace(ASCII_PUNCTUATION, '\\$&')}${ellipsis}」`;
}
