import { type ReactNode, useEffect, useReducer, useState } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '~/components/AppText';
import { Chip } from '~/components/controls/Chip';
import { Column } from '~/components/layout/Column';
import { Row } from '~/components/layout/Row';
import { Section } from '~/components/list/Section';
import type { PanelControl, PanelProps } from './types';

const REFRESH_INTERVAL_MS = 500;

export function PanelContent({ listSections }: PanelProps): ReactNode {
  const [status, setStatus] = useState('Ready');
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(renderAgain, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function runControl({ label, runAction }: PanelControl): Promise<void> {
    setStatus(`Running: ${label}`);
    try {
      const result = await runAction();
      setStatus(`Done: ${typeof result === 'string' ? result : label}`);
    } catch (error) {
      setStatus(`Failed: ${error}`);
    }
  }

  return (
    <>
      <AppText role="status" variant="label">
        {status}
      </AppText>
      <ScrollView>
        <Column>
          {listSections().map(({ title, controls }, sectionIndex) => (
            <Section key={sectionIndex} title={title}>
              <Row wraps gap="xxs">
                {controls.map((control, index) => (
                  <Chip
                    key={index}
                    role="checkbox"
                    label={control.label}
                    isSelected={control.isOn === true}
                    onPress={() => runControl(control)}
                  />
                ))}
              </Row>
            </Section>
          ))}
        </Column>
      </ScrollView>
    </>
  );
}
