import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useTheme } from '@/lib/theme';

import { LegalSpans } from './reader/LegalSpans';
import type { TextMatch } from './textMatches';

/** `onPress` runs before the navigation. */
export function TextMatchRow({ match, onPress }: { match: TextMatch; onPress?: () => void }): ReactNode {
  const { accents } = useTheme();
  const { documentId, documentTitle, articleLabel, blockIndex, snippet, terms } = match;
  return (
    <ListRow
      href={`/documents/${documentId}?paragraph=${blockIndex}&terms=${terms.join(',')}`}
      onPress={onPress}
      leading={<IconTile accent="legislation" icon="reader" />}
      title={documentTitle}
      titleLineCount={2}
      style={styles.row}
    >
      {articleLabel && (
        <Text variant="control" color={accents.legislation.text}>
          {articleLabel}
        </Text>
      )}
      <Text variant="caption" numberOfLines={4}>
        <LegalSpans text={snippet} terms={terms} />
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
