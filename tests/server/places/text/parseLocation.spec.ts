import { parseLocation } from '@server/places/text/parseLocation';

it.each(['〒150-0043 渋谷', '〒１５０－００４３ 渋谷', '1500043 渋谷', '渋谷 150-0043'])(
  'extracts the postal code of %s',
  (text) => {
    expect(parseLocation(text)).toEqual({ postalCode: 1500043, segments: ['渋谷'] });
  },
);

it.each([
  ['a phone number', '渋谷 045-123-4567'],
  ['a meeting ID', '渋谷 ID: 123-4567'],
  ['a URL', '渋谷 https://example.com/150-0043'],
  ['the country', '日本、渋谷'],
])('ignores %s', (_description, text) => {
  expect(parseLocation(text)).toEqual({ postalCode: undefined, segments: ['渋谷'] });
});

it('keeps 日本 at the start of a name', () => {
  expect(parseLocation('日本橋').segments).toEqual(['日本橋']);
});
