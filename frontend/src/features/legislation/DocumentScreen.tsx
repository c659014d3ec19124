import type { LegalDocument } from '@salname/dataset/records/documents';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { readRecord } from '@salname/dataset/sqlite/rowReader';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useDatasetQuery } from '@/database/useDatasetQuery';

import { formatShortName } from './documentLabels';
import { MissingTextView } from './reader/MissingTextView';
import { Reader } from './reader/Reader';
import { type ReadingRequest, resolveReadingTarget } from './reader/readingTarget';
import { useDocumentText } from './reader/useDocumentText';
import type { StoredText } from './store/types';
import { getContentKey, useTextDatabase } from './textQueries';

interface DocumentProps {
  document: LegalDocument;
  request: ReadingRequest;
}

/** A gazette row that repeats another section's row stands for that document. */
async function readDocument(dataset: SqlExecutor, id: string): Promise<LegalDocument | null> {
  const document = await readRecord(dataset, 'documents', id);
  return document?.duplicateOfId ? readRecord(dataset, 'documents', document.duplicateOfId) : document;
}

function StoredDocument({ document, text, request }: DocumentProps & { text: StoredText }): ReactNode {
  const { t } = useTranslation('legislation');
  const database = useTextDatabase();
  const queryKey = [...getContentKey(text), 'target', request];
  const targetQuery = useQuery({ queryKey, queryFn: () => resolveReadingTarget(database, text, request) });
  if (targetQuery.data) {
    return (
      <Reader
        key={JSON.stringify(queryKey)}
        document={document}
        text={text}
        request={request}
        target={targetQuery.data}
      />
    );
  }
  return (
    <Screen title={formatShortName(document, t)}>
      <QueryView query={targetQuery} layout="detail">
        {() => null}
      </QueryView>
    </Screen>
  );
}

function KnownDocument({ document, request }: DocumentProps): ReactNode {
  const { t } = useTranslation('legislation');
  const state = useDocumentText(document);
  if (state.status === 'stored') return <StoredDocument document={document} text={state.text} request={request} />;
  return (
    <Screen title={formatShortName(document, t)}>
      {state.status === 'loading' ? (
        <Skeleton layout="detail" />
      ) : (
        <MissingTextView document={document} state={state} />
      )}
    </Screen>
  );
}

export function DocumentScreen({ id, request }: { id: string; request: ReadingRequest }): ReactNode {
  const { t } = useTranslation('legislation');
  const documentQuery = useDatasetQuery(['readerDocument', id], (dataset) => readDocument(dataset, id));
  if (documentQuery.data) return <KnownDocument document={documentQuery.data} request={request} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={documentQuery} layout="detail">
        {() => null}
      </QueryView>
    </Screen>
  );
}
