import type { LegalDocument } from '@salname/dataset/records/documents';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { spacing } from '@/lib/theme';

import { formatShortName, isMachineRead } from '../documentLabels';
import { splitTerms } from '../store/searchTexts';
import type { Block, StoredText } from '../store/types';
import { BlockList, type BlockListHandle } from './BlockList';
import { BlockView } from './BlockView';
import { ContentsSheet } from './ContentsSheet';
import { DocumentDetails, DocumentHeader } from './DocumentHeader';
import { FindBar } from './FindBar';
import { type LawReference, readActIndex, resolveLawReference } from './lawReferences';
import { ReaderFooter } from './ReaderFooter';
import { formatRequestedName, type Highlight, type ReadingRequest, type ReadingTarget } from './readingTarget';
import { useQuotation } from './useQuotation';
import { useTextFinder } from './useTextFinder';

interface ReaderProps {
  document: LegalDocument;
  text: StoredText;
  request: ReadingRequest;
  target: ReadingTarget;
}

/** The article at the top of the screen, when its own heading has scrolled out of view. */
function getContinuedArticleLabel(block: Block | null): string | null {
  return block?.section.kind === 'article' && block.kind !== 'heading' ? block.section.label : null;
}

export function Reader({ document, text, request, target }: ReaderProps): ReactNode {
  const { t } = useTranslation('legislation');
  const listRef = useRef<BlockListHandle>(null);
  const [isFinding, setIsFinding] = useState(false);
  const [isContentsOpen, setIsContentsOpen] = useState(request.contents !== undefined);
  const [isMissingNoticeShown, setIsMissingNoticeShown] = useState(true);
  const [articleLabel, setArticleLabel] = useState<string | null>(null);
  const quoteArticle = useQuotation(document, text);
  const { data: actIndex } = useDatasetQuery(['actIndex'], readActIndex);

  const finder = useTextFinder(text);
  const foundBlocks = useMemo(() => new Set(finder.blockIndexes), [finder.blockIndexes]);
  const foundIndex = finder.blockIndexes[finder.matchIndex];
  useEffect(() => {
    if (foundIndex !== undefined) listRef.current?.scrollToBlock(foundIndex);
  }, [foundIndex]);
  const highlight: Highlight | null =
    foundIndex === undefined ? target.highlight : { startIndex: foundIndex, endIndex: foundIndex + 1, clause: null };

  function getTerms({ index }: Block): string[] {
    if (foundBlocks.has(index)) return splitTerms(finder.query);
    return index === target.blockIndex ? splitTerms(request.terms ?? '') : [];
  }

  function resolveReference(reference: LawReference): string | null {
    const documentId = actIndex ? resolveLawReference(reference, actIndex) : null;
    return documentId === document.id ? null : documentId;
  }

  function toggleFinding(): void {
    finder.changeQuery('');
    setIsFinding(!isFinding);
    setIsMissingNoticeShown(false);
  }

  function selectFromContents(blockIndex: number | null): void {
    listRef.current?.scrollToBlock(blockIndex);
    setIsContentsOpen(false);
    setIsMissingNoticeShown(false);
  }

  return (
    <Screen
      title={[articleLabel, formatShortName(document, t)].filter(Boolean).join(' · ')}
      actions={
        <>
          <IconButton
            icon={isFinding ? 'close' : 'search'}
            label={t(isFinding ? 'find.close' : 'find.title')}
            onPress={toggleFinding}
          />
          <IconButton icon="list" label={t('contents.title')} onPress={() => setIsContentsOpen(true)} />
        </>
      }
    >
      {isFinding && <FindBar finder={finder} />}
      {target.missing && isMissingNoticeShown && (
        <View role="alert" style={styles.notice}>
          <Notice message={t(`missing.${target.missing}`, { name: formatRequestedName(request) })} />
        </View>
      )}
      <BlockList
        ref={listRef}
        text={text}
        initialBlockIndex={target.blockIndex}
        onTopBlockChange={(block) => setArticleLabel(getContinuedArticleLabel(block))}
        header={
          <View style={styles.header}>
            <DocumentHeader document={document} />
            {isMachineRead(text.quality) && <Notice icon="scan-outline" message={t('machineReadMessage')} />}
            <DocumentDetails document={document} />
          </View>
        }
        renderBlock={(block) => (
          <BlockView
            block={block}
            highlight={highlight}
            terms={getTerms(block)}
            resolveReference={resolveReference}
            quoteArticle={quoteArticle}
          />
        )}
      />
      <ReaderFooter document={document} text={text} />
      {isContentsOpen && (
        <ContentsSheet text={text} onSelect={selectFromContents} onClose={() => setIsContentsOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, gap: spacing.md },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
