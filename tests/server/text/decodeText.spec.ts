import { encode } from 'iconv-lite';
import { decodeText } from '@server/text/decodeText';

it.each([
  ['utf-8', false],
  ['utf-8', true],
  ['utf-16le', true],
  ['utf-16be', true],
  ['cp932', false],
])('decodes %s (byte order mark: %s)', (encoding, addBOM) => {
  const bytes = encode('13101,髙﨑町一丁目\r\n', encoding, { addBOM });

  expect(decodeText(bytes)).toBe('13101,髙﨑町一丁目\r\n');
});

it('keeps a character outside the Basic Multilingual Plane', () => {
  expect(decodeText(Buffer.from('𠮷田町'))).toBe('𠮷田町');
});
