import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '~/hooks/useBackButton';
import { useAppState } from '~/hooks/useRuntime';
import { RingingScreen } from '~/screens/RingingScreen';
import { SleepSessionScreen } from '~/screens/SleepSessionScreen';

function ignoreBackButton(): void {}

export function SessionOverlay(): ReactNode {
  const session = useAppState((state) => state.session);
  useBackButton(ignoreBackButton);
  useEffect(() => Keyboard.dismiss(), []);

  if (!session) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      {session.state === 'ringing' ? (
        <RingingScreen session={session} />
      ) : (
        <SleepSessionScreen session={session} />
      )}
    </View>
  );
}
