const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** Converts only the hiragana of `text`, so every character keeps its index. */
export function convertToKatakana(text: string): string {
  return text.replace(/[ぁ-ゖ]/g, (hiragana) =>
    String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET),
  );
}
