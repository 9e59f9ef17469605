import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PremiumIllustration } from '~/components/artwork/PremiumIllustration';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import { PREMIUM_TEXT } from '~/locale/premium';
import { RADIUS } from '~/theme/tokens';

const ILLUSTRATION_ASPECT_RATIO = 2.6;

export function PremiumBenefits(): ReactNode {
  const { butler, sounds, monitoring } = PREMIUM_TEXT.benefits;
  return (
    <>
      <View style={styles.illustration}>
        <PremiumIllustration />
      </View>
      <GroupedList title={PREMIUM_TEXT.heading}>
        <ListRow icon="butler" title={butler.title} subtitle={butler.message} />
        <ListRow icon="sound" title={sounds.title} subtitle={sounds.message} />
        <ListRow icon="refresh" title={monitoring.title} subtitle={monitoring.message} />
      </GroupedList>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {
    aspectRatio: ILLUSTRATION_ASPECT_RATIO,
    borderRadius: RADIUS.leadCard,
    overflow: 'hidden',
  },
});
