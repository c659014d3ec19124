import type { LegalDocument } from '@salname/dataset/records/documents';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { useShareText } from '@/hooks/useShareText';
import { showToast } from '@/lib/toast';

import { readSectionBlocks } from '../store/readText';
import type { SectionSummary, StoredText } from '../store/types';
import { useTextDatabase } from '../textQueries';
import { formatQuotation } from './citation';
import type { Highlight } from './readingTarget';

export type QuoteArticle = (action: 'copy' | 'share', article: SectionSummary, clause?: Highlight) => Promise<void>;

export function useCopyText(): (text: string, confirmation: string) => Promise<void> {
  const { t } = useTranslation('legislation');
  return async (text, confirmation) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(isCopied ? confirmation : t('copyFailed'));
  };
}

export function useQuotation(document: LegalDocument, text: StoredText): QuoteArticle {
  const { t } = useTranslation('legislation');
  const { formatDate } = useFormatter();
  const database = useTextDatabase();
  const copyText = useCopyText();
  const shareText = useShareText();

  return async (action, article, clause) => {
    try {
      const blocks = await readSectionBlocks(database, text, article);
      const quotation = formatQuotation({ document, t, formatDate }, text, blocks, clause);
      if (action === 'share') shareText(quotation);
      else await copyText(quotation, t('quotationCopied'));
    } catch {
      showToast(t('failures.storage'));
    }
  };
}
