import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '~/components/Card';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { MarkdownText } from '~/components/MarkdownText';
import { type DocumentName, DOCUMENTS } from '~/locale/documents';

export function DocumentScreen({ route }: StaticScreenProps<{ name: DocumentName }>): ReactNode {
  const { title, markdown } = DOCUMENTS[route.params.name];
  return (
    <DetailScreen isNarrow title={title}>
      <Card>
        <MarkdownText markdown={markdown} />
      </Card>
    </DetailScreen>
  );
}
