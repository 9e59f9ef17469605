import bankHighlight from '@assets/images/clouds/bank-highlight.png';
import bankShade from '@assets/images/clouds/bank-shade.png';
import cirrusHighlight from '@assets/images/clouds/cirrus-highlight.png';
import cirrusShade from '@assets/images/clouds/cirrus-shade.png';
import cumulusHighlight from '@assets/images/clouds/cumulus-highlight.png';
import cumulusShade from '@assets/images/clouds/cumulus-shade.png';
import overcastHighlight from '@assets/images/clouds/overcast-highlight.png';
import overcastShade from '@assets/images/clouds/overcast-shade.png';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import type { SkyColors } from '~/theme/skyColors';
import { CLOUD_MASKS, CLOUD_TEXTURE_SIZE } from './cloudShapes';
import { LoopingLayer } from './LoopingLayer';
import type { SkyLayerProps } from './skyLayout';
import type { CloudBand } from './weatherScenes';

const TEXTURES = {
  bank: { shade: bankShade, highlight: bankHighlight },
  cirrus: { shade: cirrusShade, highlight: cirrusHighlight },
  cumulus: { shade: cumulusShade, highlight: cumulusHighlight },
  overcast: { shade: overcastShade, highlight: overcastHighlight },
};

interface CloudLayerProps extends SkyLayerProps {
  band: CloudBand;
  colors: SkyColors['cloud'];
}

export function CloudLayer({ band, colors, layout, isPlaying }: CloudLayerProps): ReactElement {
  const height = Math.round(band.height * layout.cloudScale);
  const width = (height * CLOUD_TEXTURE_SIZE.width) / CLOUD_TEXTURE_SIZE.height;
  const tileCount = Math.ceil(layout.width / width + band.phase) + 1;

  return (
    <LoopingLayer
      keyframes={{
        from: { transform: [{ translateX: 0 }] },
        to: { transform: [{ translateX: -width }] },
      }}
      durationMs={band.loopMs}
      isPlaying={isPlaying}
      style={{
        top: (1 - band.altitude) * (layout.horizonY - height),
        left: -Math.round(band.phase * width),
        width: tileCount * width,
        height,
      }}
    >
      {CLOUD_MASKS.flatMap((mask) =>
        Array.from({ length: tileCount }, (_, tileIndex) => (
          <Image
            key={`${mask}-${tileIndex}`}
            source={TEXTURES[band.shape][mask]}
            tintColor={colors[mask]}
            fadeDuration={0}
            style={{
              position: 'absolute',
              left: tileIndex * width,
              width,
              height,
              opacity: band.opacity,
            }}
          />
        )),
      )}
    </LoopingLayer>
  );
}
