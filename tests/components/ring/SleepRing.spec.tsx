import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RING_CIRCUMFERENCE } from '~/components/ring/ringGeometry';
import { SleepRing } from '~/components/ring/SleepRing';

// Reanimated reports animated props to tests through a prop that the real `Path` discards.
jest.mock('react-native-svg', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, G: View, Path: View };
});

const HIDDEN = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderRing({ progress, starCount = 0, elapsedMs = 600 }) {
  await render(
    <SleepRing progress={progress} starCount={starCount} size={132}>
      <Text>6時間</Text>
    </SleepRing>,
  );
  await act(() => jest.advanceTimersByTime(elapsedMs));
}

function getFilledFraction() {
  const { strokeDashoffset } = screen.getByTestId('ring-arc', HIDDEN).props.jestAnimatedProps.value;
  return 1 - strokeDashoffset / RING_CIRCUMFERENCE;
}

function getStarOpacities() {
  return screen
    .getAllByTestId('earned-star', HIDDEN)
    .map((star) => star.props.jestAnimatedProps.value.opacity);
}

it('the arc fills to the progress', async () => {
  await renderRing({ progress: 0.75 });

  expect(getFilledFraction()).toBeCloseTo(0.75);
});

it('sleep beyond the goal fills the ring once', async () => {
  await renderRing({ progress: 1.2 });

  expect(getFilledFraction()).toBe(1);
});

it.each([null, 0])('a progress of %p draws no arc', async (progress) => {
  await renderRing({ progress });

  expect(screen.queryByTestId('ring-arc', HIDDEN)).toBeNull();
});

it('every earned star is solid after the fill', async () => {
  await renderRing({ progress: 0.35, starCount: 3 });

  expect(getStarOpacities()).toEqual([1, 1, 1]);
});

it('the stars appear in turn', async () => {
  await renderRing({ progress: 0.35, starCount: 3, elapsedMs: 170 });

  expect(getStarOpacities()).toEqual([1, expect.any(Number), 0]);
});

it('screen readers reach the content of the ring', async () => {
  await renderRing({ progress: 0.75 });

  expect(screen.getByText('6時間')).toBeOnTheScreen();
});
