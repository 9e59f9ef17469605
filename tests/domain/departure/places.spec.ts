import { OFFICE } from '@tests/domain/support/plans';
import { findSavedPlace } from '~/domain/departure/places';

describe('findSavedPlace', () => {
  it.each(['本社', ' 本社　３Ｆ', '本社（大会議室）', '本社3F', '本社１２階 会議室'])(
    'finds 本社 in "%s"',
    (locationText) => {
      expect(findSavedPlace([OFFICE], locationText)).toBe(OFFICE);
    },
  );

  it.each(['本社工場', '本社2号館', 'A社 本社', ''])(
    'does not find 本社 in "%s"',
    (locationText) => {
      expect(findSavedPlace([OFFICE], locationText)).toBeUndefined();
    },
  );

  it('prefers the longest name', () => {
    const annex = { ...OFFICE, id: 'annex', name: '本社 別館' };

    expect(findSavedPlace([OFFICE, annex], '本社 別館 2F')).toBe(annex);
  });
});
