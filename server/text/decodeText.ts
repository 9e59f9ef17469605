import { convert } from 'encoding-japanese';

const BYTE_ORDER_MARK = /^\uFEFF/;

/** Decodes a file in UTF-8, UTF-16 or a Japanese encoding such as CP932. */
export function decodeText(bytes: Uint8Array): string {
  const text = convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  return text.replace(BYTE_ORDER_MARK, '');
}
