import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Sky } from '~/components/sky/Sky';

const HIDDEN = { includeHiddenElements: true };

async function resizeSky(width, height) {
  await fireEvent(screen.getByTestId('sky', HIDDEN), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

async function renderSky({ isMotionReduced = false, ...props } = {}) {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  await render(<Sky weatherCode="storm" timeOfDay="night" isActive {...props} />);
  await resizeSky(390, 340);
}

function getPlayStates() {
  const layers = screen.getAllByTestId('sky-layer', HIDDEN);
  return [
    ...new Set(
      layers.map((layer) => StyleSheet.flatten(layer.props.jestInlineStyle).animationPlayState),
    ),
  ];
}

it('an active sky plays every layer', async () => {
  await renderSky();

  expect(getPlayStates()).toEqual(['running']);
});

it.each(['clear', 'snow', 'storm'])(
  'an inactive %s sky pauses every layer',
  async (weatherCode) => {
    await renderSky({ weatherCode, isActive: false });

    expect(getPlayStates()).toEqual(['paused']);
  },
);

it('Reduce Motion pauses every layer', async () => {
  await renderSky({ isMotionReduced: true });

  expect(getPlayStates()).toEqual(['paused']);
});

it.each(['clear', 'cloud', 'rain', 'snow', 'storm'])(
  'a %s morning has a moon',
  async (weatherCode) => {
    await renderSky({ weatherCode, timeOfDay: 'morning' });

    expect(screen.getByTestId('moon', HIDDEN).props.fillOpacity).toBeGreaterThanOrEqual(0.5);
  },
);

it('a header has no lake', async () => {
  await renderSky();

  expect(screen.queryByTestId('lake', HIDDEN)).toBeNull();
});

it('a full-screen sky has a lake', async () => {
  await renderSky();

  await resizeSky(390, 844);

  expect(screen.getByTestId('lake', HIDDEN)).toBeOnTheScreen();
});

it('an empty layout leaves the scene unchanged', async () => {
  await renderSky({ timeOfDay: 'morning' });
  const moonPath = screen.getByTestId('moon', HIDDEN).props.d;

  await resizeSky(0, 0);

  expect(screen.getByTestId('moon', HIDDEN).props.d).toBe(moonPath);
});

it('the sky is hidden from screen readers', async () => {
  await renderSky();

  expect(screen.queryByTestId('sky')).toBeNull();
});
