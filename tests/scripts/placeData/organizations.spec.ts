import { buildOrganizations } from '@scripts/placeData/organizations';

function buildOrganization(organizationName: string) {
  const municipality = {
    code: '13120',
    prefecture: '東京都',
    name: '練馬区',
    lat: 35.7,
    lon: 139.7,
  };
  const [[, , , isSiteName, ...names]] = buildOrganizations([
    {
      postalCode: 1768501,
      municipality,
      townName: '栄町',
      townReading: '',
      blockText: '1-1',
      organizationName,
    },
  ]);
  return { isSiteName, names };
}

it('removes the legal form from a name', () => {
  expect(buildOrganization('株式会社 見本商事').names).toEqual(['見本商事']);
});

it('also lists an institution without its operator', () => {
  expect(buildOrganization('医療法人 見本会 練馬病院').names).toEqual([
    '見本会 練馬病院',
    '練馬病院',
  ]);
});

it('treats an institution that names its locality as one site', () => {
  expect(buildOrganization('練馬東税務署').isSiteName).toBe(true);
});

it.each(['佐藤病院', '練馬商事'])('treats %s as a name that other sites can share', (name) => {
  expect(buildOrganization(name).isSiteName).toBe(false);
});
