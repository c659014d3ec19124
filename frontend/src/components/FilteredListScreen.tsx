import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AccentName, spacing } from '@/lib/theme';

import { ChipRow } from './Chip';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { Text } from './Text';

interface FilteredListScreenProps {
  title: string;
  accent: AccentName;
  actions?: ReactNode;
  placeholder: string;
  query: string;
  onQueryChange: (query: string) => void;
  chips: ReactNode;
  children: ReactNode;
}

/** A list screen with a text filter and a row of chips that stay in place while it scrolls. */
export function FilteredListScreen({
  title,
  accent,
  actions,
  placeholder,
  query,
  onQueryChange,
  chips,
  children,
}: FilteredListScreenProps): ReactNode {
  return (
    <Screen title={title} actions={actions}>
      <SearchField
        value={query}
        onChangeText={onQueryChange}
        placeholder={placeholder}
        accent={accent}
        style={styles.field}
      />
      <ChipRow>{chips}</ChipRow>
      {children}
    </Screen>
  );
}

/** The line above a list that says what it holds. */
export function ListSummary({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.summary}>
      <Text variant="footnote" aria-live="polite">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  summary: { paddingHorizontal: 2, paddingBottom: spacing.sm },
});
