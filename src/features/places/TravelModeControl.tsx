import type { ReactNode } from 'react';
import { type TravelMode, travelModeSchema } from '@contracts/travel';
import { SegmentedControl } from '~/components/controls/SegmentedControl';
import { Section } from '~/components/list/Section';
import { PLAN_TEXT, TRAVEL_MODE_NAMES } from '~/locale/schedule';

interface TravelModeControlProps {
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
}

export function TravelModeControl(props: TravelModeControlProps): ReactNode {
  return (
    <Section title={PLAN_TEXT.mode}>
      <SegmentedControl
        label={PLAN_TEXT.mode}
        options={travelModeSchema.options}
        formatOption={(mode) => TRAVEL_MODE_NAMES[mode]}
        {...props}
      />
    </Section>
  );
}
