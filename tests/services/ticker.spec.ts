import { FakeClock } from '@dev/clock.fake';
import { createTicker } from '~/services/ticker';

function setUpTicker(now = 0) {
  const clock = new FakeClock(now, 'Asia/Tokyo');
  return { clock, ticker: createTicker({ clock, logError: jest.fn() }), listener: jest.fn() };
}

it('merges the signals within a second into one tick', () => {
  const { clock, ticker, listener } = setUpTicker();
  ticker.subscribeToSeconds(listener);

  [100, 1000, 1100, 1999, 2000].forEach((now) => clock.setNow(now));

  expect(listener).toHaveBeenCalledTimes(2);
});

it('ticks once for several minutes that pass at once', () => {
  const { clock, ticker, listener } = setUpTicker();
  ticker.subscribeToMinutes(listener);

  [59_000, 600_000].forEach((now) => clock.setNow(now));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ticks on a signal while timers are stopped', () => {
  const { clock, ticker, listener } = setUpTicker();
  ticker.subscribeToSeconds(listener);
  clock.areTimersRunning = false;
  clock.setNow(1000);

  ticker.signalTick();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps ticking after the clock is set back', () => {
  const { clock, ticker, listener } = setUpTicker(600_000);
  ticker.subscribeToSeconds(listener);

  [1000, 2000].forEach((now) => clock.setNow(now));

  expect(listener).toHaveBeenCalledTimes(2);
});

it('calls the next listener after one has thrown', () => {
  const { clock, ticker, listener } = setUpTicker();
  ticker.subscribeToSeconds(() => {
    throw new Error('The listener failed');
  });
  ticker.subscribeToSeconds(listener);

  clock.setNow(1000);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not call a listener that has unsubscribed', () => {
  const { clock, ticker, listener } = setUpTicker();

  ticker.subscribeToSeconds(listener)();
  clock.setNow(1000);

  expect(listener).not.toHaveBeenCalled();
});
