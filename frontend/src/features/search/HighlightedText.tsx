import { findHighlightRanges } from '@salname/dataset/search/highlight';
import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import { useTheme } from '@/lib/theme';

/** Goes inside another `Text`, whose font it inherits. */
export function HighlightedText({ text, terms }: { text: string; terms: string[] }): ReactNode {
  const { tint, text: color } = useTheme().accents.legislation;
  const ranges = findHighlightRanges(text, terms);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Text style={{ color, backgroundColor: tint }}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}
