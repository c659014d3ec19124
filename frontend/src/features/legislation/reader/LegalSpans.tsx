import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { createThemedStyles, fonts } from '@/lib/theme';

import type { LawReference } from './lawReferences';
import { splitSpans } from './spans';

interface LegalSpansProps {
  text: string;
  /** Normalized words to highlight. */
  terms: string[];
  /** The size of amendment notes and footnote marks; by default, that of the enclosing text. */
  noteFontSize?: number;
  /** Returns the id of the document that a reference links to. Without it, nothing links. */
  resolveReference?: (reference: LawReference) => string | null;
}

/** The styled runs of one paragraph, for use inside a `Text`, whose size and colour they inherit. */
export function LegalSpans({ text, terms, noteFontSize, resolveReference }: LegalSpansProps): ReactNode {
  const styles = useStyles();
  const noteSize = noteFontSize ? { fontSize: noteFontSize } : null;
  const stylesByKind = {
    plain: null,
    lawReference: null,
    clauseMarker: styles.clauseMarker,
    amendmentNote: [styles.amendmentNote, noteSize],
    footnoteMark: [styles.footnoteMark, noteSize],
  };
  return splitSpans(text, terms).map((span, index) => {
    const style = [stylesByKind[span.kind], span.isMatch && styles.match];
    const documentId = span.reference && resolveReference?.(span.reference);
    if (documentId) {
      return (
        <Link key={index} push href={`/documents/${documentId}`} style={[styles.link, style]}>
          {span.text}
        </Link>
      );
    }
    if (span.kind === 'plain' && !span.isMatch) return span.text;
    return (
      <NativeText key={index} style={style}>
        {span.text}
      </NativeText>
    );
  });
}

const useStyles = createThemedStyles(({ accents, colors }) => ({
  clauseMarker: { fontFamily: fonts.extrabold, color: accents.legislation.text },
  amendmentNote: { color: colors.secondaryText },
  footnoteMark: { fontFamily: fonts.bold, color: colors.secondaryText },
  link: { fontFamily: fonts.bold, color: accents.legislation.text, textDecorationLine: 'underline' },
  match: { fontFamily: fonts.bold, color: accents.favourites.text, backgroundColor: accents.favourites.tint },
}));
