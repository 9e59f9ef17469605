import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '~/components/AppText';
import type { ButtonAction } from '~/components/controls/Button';
import { IconButton } from '~/components/controls/IconButton';
import { CurrentTimeText } from '~/components/CurrentTimeText';
import type { IconName } from '~/components/iconNames';
import { Row } from '~/components/layout/Row';
import { useLayout } from '~/hooks/useLayout';
import { FLEX } from '~/theme/flexStyles';
import { SPACE } from '~/theme/tokens';
import { HomeWeather } from './HomeWeather';

interface SkyHeaderProps {
  title: string;
  action: ButtonAction & { icon: IconName };
}

/** The clock and the weather at home, for the header of a `SkyPage`. */
export function SkyHeader({ title, action }: SkyHeaderProps): ReactNode {
  const { isShort, isLandscapePhone } = useLayout();
  const timeAndWeather = (
    <>
      <CurrentTimeText variant={isShort ? 'display' : 'clock'} />
      <HomeWeather />
    </>
  );
  return (
    <>
      <Row gap="sm" style={isLandscapePhone && styles.besideMoon}>
        {isLandscapePhone && timeAndWeather}
        <AppText role="heading" variant="heading" style={FLEX.fill}>
          {title}
        </AppText>
        <IconButton {...action} />
      </Row>
      {!isLandscapePhone && timeAndWeather}
    </>
  );
}

const styles = StyleSheet.create({ besideMoon: { paddingRight: SPACE.xxl } });
