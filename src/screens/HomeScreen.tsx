import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '~/components/controls/Button';
import { Footer } from '~/components/layout/Footer';
import { ScreenFrame } from '~/components/layout/ScreenFrame';
import { HomeCards } from '~/features/home/HomeCards';
import { HomeNotices } from '~/features/home/HomeNotices';
import { SkyHeader } from '~/features/sky/SkyHeader';
import { SkyPage } from '~/features/sky/SkyPage';
import { useToday } from '~/hooks/useToday';
import { formatDate } from '~/locale/format';
import { HOME_TEXT } from '~/locale/home';
import { SETTINGS_TEXT } from '~/locale/settings';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const header = (
    <SkyHeader
      title={formatDate(today)}
      action={{
        icon: 'settings',
        label: SETTINGS_TEXT.title,
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );

  return (
    <ScreenFrame edges={['left', 'right']}>
      <SkyPage header={header}>
        <HomeNotices />
        <HomeCards />
      </SkyPage>
      <Footer>
        <Button
          icon="bedtime"
          label={HOME_TEXT.startSleep}
          onPress={() => navigation.navigate('SleepCheck')}
        />
      </Footer>
    </ScreenFrame>
  );
}
