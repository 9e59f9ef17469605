import { buildStations } from '@scripts/travelData/buildStations';
import type { Stop } from '@server/rail/lines';

function groupStops(first: Stop, second: Stop) {
  const lines = [
    { name: 'A線', stops: [first] },
    { name: 'B線', stops: [second] },
  ];
  return buildStations({ lines, formerNames: new Map() });
}

it('merges the spellings ケ and ヶ of one station', () => {
  const stations = groupStops(
    { name: '市ケ谷', lat: 35.691, lon: 139.735 },
    { name: '市ヶ谷', lat: 35.692, lon: 139.736 },
  );

  expect(stations).toMatchObject([
    { name: '市ケ谷', aliases: ['市ヶ谷'], lineNames: ['A線', 'B線'] },
  ]);
});

it('separates distant stations of the same name', () => {
  const stations = groupStops(
    { name: '府中', lat: 35.672, lon: 139.48 },
    { name: '府中', lat: 34.571, lon: 133.235 },
  );

  expect(stations).toMatchObject([{ lineNames: ['A線'] }, { lineNames: ['B線'] }]);
});
