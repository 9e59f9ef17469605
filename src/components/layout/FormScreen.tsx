import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '~/components/controls/Button';
import { COMMON_TEXT } from '~/locale/common';
import { HeaderBar } from './HeaderBar';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

interface FormScreenProps {
  title: string;
  isNarrow?: boolean;
  isValid: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** A form under a pinned header with cancel and save. */
export function FormScreen({
  title,
  isNarrow,
  isValid,
  onSave,
  children,
}: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <HeaderBar
        title={title}
        leading={
          <Button variant="text" label={COMMON_TEXT.cancel} onPress={() => navigation.goBack()} />
        }
        trailing={
          <Button variant="text" label={COMMON_TEXT.save} isDisabled={!isValid} onPress={onSave} />
        }
      />
      <ScrollContent isNarrow={isNarrow}>{children}</ScrollContent>
    </ScreenFrame>
  );
}
