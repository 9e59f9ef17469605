import type { ReactNode } from 'react';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { Footnote } from '~/components/Footnote';
import { IconLabel } from '~/components/IconLabel';
import { Section } from '~/components/list/Section';
import type { Night } from '~/domain/sleep/night';
import { listSuggestions } from '~/domain/trends/suggestions';
import { useAppState } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { describeSuggestion, SUGGESTION_TEXT } from '~/locale/suggestions';

export function SuggestionList({ night }: { night: Night }): ReactNode {
  const nights = useAppState((state) => state.nights);
  if (night.score === null) return <Footnote>{COMMON_TEXT.nonMedicalNotice}</Footnote>;

  const suggestions = listSuggestions(night, nights).map(describeSuggestion);
  return (
    <Section title={SUGGESTION_TEXT.title} footnote={COMMON_TEXT.nonMedicalNotice}>
      {suggestions.length === 0 && (
        <Card>
          <IconLabel icon="checked" label={SUGGESTION_TEXT.none} />
        </Card>
      )}
      {suggestions.map(({ evidence, advice }) => (
        <Card key={evidence}>
          <IconLabel icon="hint" label={evidence} variant="label" color="text" />
          <AppText variant="detail" color="secondaryText">
            {advice}
          </AppText>
        </Card>
      ))}
    </Section>
  );
}
