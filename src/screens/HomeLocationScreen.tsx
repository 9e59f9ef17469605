import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import type { Endpoint } from '~/domain/departure/places';
import { CurrentPositionButton } from '~/features/places/CurrentPositionButton';
import { PlacePicker } from '~/features/places/PlacePicker';
import { describeEndpoint, findApproximatePlace } from '~/features/places/placeViewModel';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { PLACE_TEXT } from '~/locale/places';

export function HomeLocationScreen(): ReactNode {
  const navigation = useNavigation();
  const { settingsController } = useRuntime();
  const runAction = useActionRunner();
  const home = useAppState((state) => state.settings.home);

  function saveHome(endpoint: Endpoint): void {
    void runAction(() => {
      settingsController.updateSettings({ home: endpoint });
      navigation.goBack();
    });
  }

  return (
    <DetailScreen isNarrow title={PLACE_TEXT.home}>
      {home && (
        <GroupedList title={PLACE_TEXT.currentHome}>
          <ListRow icon="home" title={describeEndpoint(home)} subtitle={home.address} />
        </GroupedList>
      )}
      <CurrentPositionButton onLocate={saveHome} />
      <PlacePicker initialPlace={findApproximatePlace(home)} origin={home} onSelect={saveHome} />
    </DetailScreen>
  );
}
