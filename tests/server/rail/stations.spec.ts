import { loadStations } from '@server/rail/stations';

const stations = loadStations();
const findStations = (name: string) => stations.filter((station) => station.name === name);

it.each([
  ['高輪ゲートウェイ', 'JR山手線'],
  ['箕面萱野', '北大阪急行線'],
  ['嬉野温泉', '西九州新幹線'],
])('includes %s, which opened after 2017', (name, lineName) => {
  expect(findStations(name)).toMatchObject([{ lineNames: expect.arrayContaining([lineName]) }]);
});

it('omits a closed station', () => {
  expect(findStations('夕張')).toEqual([]);
});

it('keeps a former name as an alias', () => {
  expect(findStations('京都河原町')).toMatchObject([{ aliases: ['河原町'] }]);
});
