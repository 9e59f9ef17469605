import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '~/components/controls/IconButton';
import { COMMON_TEXT } from '~/locale/common';
import { Footer } from './Footer';
import { HeaderBar } from './HeaderBar';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

interface DetailScreenProps {
  title: string;
  isNarrow?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen of the stack, with a back button. */
export function DetailScreen({ title, isNarrow, footer, children }: DetailScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <HeaderBar
        title={title}
        leading={
          <IconButton icon="back" label={COMMON_TEXT.back} onPress={() => navigation.goBack()} />
        }
      />
      <ScrollContent isNarrow={isNarrow}>{children}</ScrollContent>
      {footer && <Footer>{footer}</Footer>}
    </ScreenFrame>
  );
}
