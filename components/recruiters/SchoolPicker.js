import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSchoolDirectoryQuery } from '../../hooks/recruiters/useSchoolDirectoryQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../styles';
import { Screen, ScreenTitle } from '../layout';
import { Button, Column, EmptyState, PagedList, SearchField } from '../ui';
import { SchoolRequestSheet } from './SchoolRequestSheet';
import { SchoolRow } from './SchoolRow';

function DirectoryResults({ searchText, onPick, onRequest }) {
  const query = useSchoolDirectoryQuery(searchText);

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <SchoolRow school={item} onPress={() => onPick(item)} />}
      empty={
        <EmptyState
          compact
          icon="school-outline"
          title="No college matches"
          message="Check the spelling or try fewer words. If it isn't listed, we can add it."
          action={{ label: 'Request this school', onPress: onRequest }}
        />
      }
    />
  );
}

/** A whole screen. `onPick` gets a directory entry, or a request: `{ name, state }` without `id`. */
export function SchoolPicker({ title, backdrop, onPick }) {
  const [inputText, setInputText] = useState('');
  const [isRequesting, setIsRequesting] = useState(false);
  const searchText = useDebouncedValue(inputText.trim());
  const openRequestSheet = () => setIsRequesting(true);

  return (
    <Screen
      title={title}
      backdrop={backdrop}
      scroll={false}
      footer={<Button variant="text" label="My school isn't listed" onPress={openRequestSheet} />}
    >
      <Column style={styles.search}>
        <ScreenTitle title="Find your school" />
        <SearchField
          label="Search schools"
          placeholder="School name or city"
          value={inputText}
          onChangeText={setInputText}
          maxLength={120}
          autoFocus
        />
        {searchText === '' && (
          <EmptyState
            compact
            icon="school"
            title="Search US colleges"
            message={'Short names work too, like "ohio st" or "UCLA".'}
          />
        )}
      </Column>
      {searchText !== '' && (
        <DirectoryResults searchText={searchText} onPick={onPick} onRequest={openRequestSheet} />
      )}
      <SchoolRequestSheet
        visible={isRequesting}
        suggestedName={searchText}
        onSubmit={onPick}
        onClose={() => setIsRequesting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
