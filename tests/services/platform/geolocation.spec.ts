import { getCurrentPositionAsync } from 'expo-location';
import { createGeolocation } from '~/services/platform/geolocation';

jest.mock('expo-location', () => ({ Accuracy: { High: 4 }, getCurrentPositionAsync: jest.fn() }));
jest.useFakeTimers();

const getNativePosition = jest.mocked(getCurrentPositionAsync);

it('returns the coordinate of the position', async () => {
  getNativePosition.mockResolvedValue({ coords: { latitude: 35.68, longitude: 139.77 } });

  expect(await createGeolocation().getCurrentPosition()).toEqual({ lat: 35.68, lon: 139.77 });
});

it('rejects when location services are unavailable', async () => {
  getNativePosition.mockRejectedValue(new Error('unavailable'));

  await expect(createGeolocation().getCurrentPosition()).rejects.toThrow('unavailable');
});

it('rejects after 15 seconds without a position', async () => {
  getNativePosition.mockReturnValue(new Promise(jest.fn()));
  const position = createGeolocation().getCurrentPosition();

  jest.advanceTimersByTime(15_000);

  await expect(position).rejects.toThrow('Position request timed out after 15000 ms');
});
