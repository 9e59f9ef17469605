import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { LightningBolt } from '~/components/artwork/LightningBolt';
import { FLASH_KEYFRAMES, LIGHTNING_LOOP_MS } from './lightningFlashes';
import { LoopingLayer } from './LoopingLayer';
import type { SkyLayerProps } from './skyLayout';

const RIGHT_INSET = 34;
const VALLEY_DEPTH = 6;
const BOLT_SCALE = 0.75;

/** A still sky shows a steady bolt, so that a storm differs from rain without motion. */
export function Lightning({ layout, isPlaying }: SkyLayerProps): ReactElement {
  const { width, heightAboveLake, scale, horizonY } = layout;
  const bolt = (
    <Svg width={width} height={heightAboveLake}>
      <LightningBolt
        x={width - RIGHT_INSET * scale}
        groundY={horizonY + VALLEY_DEPTH * scale}
        scale={BOLT_SCALE * layout.cloudScale}
      />
    </Svg>
  );

  return isPlaying ? (
    <LoopingLayer
      keyframes={FLASH_KEYFRAMES}
      durationMs={LIGHTNING_LOOP_MS}
      isPlaying
      style={styles.flashing}
    >
      {bolt}
    </LoopingLayer>
  ) : (
    <View style={styles.steady}>{bolt}</View>
  );
}

const styles = StyleSheet.create({
  flashing: { opacity: 0 },
  steady: { position: 'absolute', opacity: 0.7 },
});
