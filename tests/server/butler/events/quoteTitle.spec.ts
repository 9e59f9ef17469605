import fc from 'fast-check';
import { quoteTitle } from '@server/butler/events/quoteTitle';
import { escapeHtml, renderMarkdown } from '@tests/server/butler/butlerFixtures';

describe('quoteTitle', () => {
  it.each([
    '**重要** _会議_ ~~中止~~',
    '[資料](https://example.com)',
    '![画像](x.png)',
    '`code` <b>&amp;</b> \\',
    '<https://example.com>',
  ])('renders %s literally', (title) => {
    expect(renderMarkdown(quoteTitle(title))).toBe(`<p>「${escapeHtml(title)}」</p>`);
  });

  it('renders any run of markdown syntax literally', () => {
    const titles = fc.string({
      unit: fc.constantFrom(...'*_`~[]()<>!#&;|\\-+.:a会'),
      minLength: 1,
      maxLength: 40,
    });

    fc.assert(
      fc.property(titles, (title) => {
        expect(renderMarkdown(quoteTitle(title))).toBe(`<p>「${escapeHtml(title)}」</p>`);
      }),
      { seed: 1 },
    );
  });

  it('joins the lines of a title', () => {
    expect(quoteTitle('会議\r\n\r\n    第2部')).toBe('「会議 第2部」');
  });

  it('truncates a long title between code points', () => {
    expect(quoteTitle('🎂'.repeat(41))).toBe(`「${'🎂'.repeat(40)}…」`);
  });

  it('labels a blank title', () => {
    expect(quoteTitle('　')).toBe('「タイトルなし」');
  });
});
