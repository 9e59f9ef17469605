import { render, screen } from '@testing-library/react-native';
import { LogoMark } from '~/components/artwork/LogoMark';
import { OnboardingIllustration } from '~/components/artwork/OnboardingIllustration';
import { PremiumIllustration } from '~/components/artwork/PremiumIllustration';
import { SoundArtwork } from '~/components/artwork/SoundArtwork';
import { AMBIENT_SOUND_IDS } from '~/domain/sound/catalog';

/** Android's path parser throws on anything else, such as NaN; a browser only skips the shape. */
const VALID_PATH = /^M[MLHVCSQTAZe\d .-]+$/i;

function getNativeProps(type) {
  return screen.container.queryAll((node) => node.type === type).map((node) => node.props);
}

it.each([
  ...AMBIENT_SOUND_IDS.map((soundId) => [soundId, <SoundArtwork soundId={soundId} />]),
  ...['wake', 'report', 'departure'].map((panel) => [
    panel,
    <OnboardingIllustration panel={panel} />,
  ]),
  ['premium', <PremiumIllustration />],
  ['logo', <LogoMark size={48} />],
])('the %s picture has only valid path data', async (_name, picture) => {
  await render(picture);
  const paths = getNativeProps('RNSVGPath').map(({ d }) => d);

  expect(paths.length).toBeGreaterThan(3);
  expect(paths.filter((path) => !VALID_PATH.test(path))).toEqual([]);
});

it('two copies of a picture share no gradient ID', async () => {
  await render(
    <>
      <SoundArtwork soundId="waves" />
      <SoundArtwork soundId="waves" />
    </>,
  );

  const gradientIds = getNativeProps('RNSVGLinearGradient').map(({ name }) => name);

  expect(new Set(gradientIds).size).toBe(4);
});
