import { validateSavedPlace } from '~/features/places/savedPlaceForm';

const VALUES = { name: '会社', endpoint: null, ownTravelText: '45' };

it.each(['45', '４５', ' 45 ', '45分', '４５　分'])('reads "%s" as 45 minutes', (ownTravelText) => {
  expect(validateSavedPlace({ ...VALUES, ownTravelText }, []).place.ownTravelMin).toBe(45);
});

it.each(['0', '601', '4.5', '1時間', '-5'])('rejects "%s" as minutes', (ownTravelText) => {
  expect(validateSavedPlace({ ...VALUES, ownTravelText }, [])).toMatchObject({
    place: null,
    ownTravelError: '1〜600の数字で入力してください。',
  });
});

it('requires a position or minutes', () => {
  expect(validateSavedPlace({ ...VALUES, ownTravelText: '' }, []).place).toBeNull();
});

it('rejects a name that differs from another only in width and case', () => {
  expect(validateSavedPlace({ ...VALUES, name: 'Ａ社' }, [{ name: 'a社' }]).nameError).toBe(
    '同じ名前の場所がすでにあります。',
  );
});
