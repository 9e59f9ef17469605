import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import { useRuntime } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { type DocumentName, DOCUMENTS } from '~/locale/documents';
import { SETTINGS_TEXT } from '~/locale/settings';

const DOCUMENT_NAMES = Object.keys(DOCUMENTS) as DocumentName[];

export function AboutList(): ReactNode {
  const navigation = useNavigation();
  const { appVersion } = useRuntime().services;
  return (
    <GroupedList title={SETTINGS_TEXT.aboutSection} footnote={COMMON_TEXT.nonMedicalNotice}>
      {DOCUMENT_NAMES.map((name) => (
        <ListRow
          key={name}
          title={DOCUMENTS[name].title}
          onPress={() => navigation.navigate('Document', { name })}
        />
      ))}
      <ListRow title={SETTINGS_TEXT.version} value={appVersion} />
    </GroupedList>
  );
}
