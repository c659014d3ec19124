import { comparePostings } from '@salname/dataset/postingOrder';
import type { ArticleReference, SearchHit } from '@salname/dataset/search/groups';
import type { SearchResults } from '@salname/dataset/search/searchDataset';
import { normalizeSearchText } from '@salname/dataset/text/normalize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { UnitTile } from '@/components/units/UnitRow';
import { listPersonPostings } from '@/database/postings';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { INSTITUTION_ICONS } from '@/features/institutions/InstitutionRow';
import { formatDocumentKind, formatDocumentNumber } from '@/features/legislation/documentLabels';
import { useFormatter } from '@/hooks/useFormatter';
import { getInstitutionName } from '@/lib/institutionNames';
import { describeProvenance } from '@/lib/provenance';
import { getUnitPath } from '@/lib/routes';

import { HighlightedText } from './HighlightedText';
import { saveCurrentQuery } from './recentQueryStore';

interface HitProps<Hit> {
  hit: Hit;
  results: SearchResults;
}

export function finishSearch(): void {
  saveCurrentQuery();
  Keyboard.dismiss();
}

function joinFacts(...facts: (string | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

function ResultRow({ title, results, ...props }: ListRowProps & { title: string; results: SearchResults }): ReactNode {
  const highlightedTitle = <HighlightedText text={title} terms={results.matchedTerms} />;
  return <ListRow title={highlightedTitle} titleLineCount={3} onPress={finishSearch} {...props} />;
}

function UnitHit({ hit: { group, id, details }, results }: HitProps<SearchHit<'provinces' | 'districts'>>): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const { formatUnitName, formatNumber } = useFormatter();
  const name = formatUnitName(details.unit);
  // `içel` would otherwise show Mersin with no visible reason.
  const matchedAlias = details.aliases.find((alias) => {
    const normalizedAlias = normalizeSearchText(alias);
    const isMatched = results.matchedTerms.some((term) => normalizedAlias.startsWith(term));
    return isMatched && !normalizeSearchText(name).includes(normalizedAlias);
  });
  return (
    <ResultRow
      results={results}
      href={getUnitPath(id)}
      leading={<UnitTile unitId={id} />}
      title={matchedAlias ? `${name} (${matchedAlias})` : name}
      subtitle={joinFacts(
        group === 'provinces' ? t('plateCode', { code: id }) : details.unit.provinceName,
        t('common:unit.residents', { value: formatNumber(details.population) }),
      )}
    />
  );
}

function Provenance({ personId, postingId }: { personId: string; postingId: string }): ReactNode {
  const formatter = useFormatter();
  const { data } = useDatasetQuery(['searchProvenance', personId], (database) =>
    listPersonPostings(database, personId),
  );
  const posting = data?.find(({ id }) => id === postingId);
  return posting && <Text variant="footnote">{describeProvenance(posting, formatter)}</Text>;
}

function PersonHit({ hit: { id, name, details }, results }: HitProps<SearchHit<'people'>>): ReactNode {
  const { t } = useTranslation();
  const { formatOffice } = useFormatter();
  const [posting] = [...details.postings].sort(comparePostings);
  const isCurrent = posting?.endDate === null;
  const office = posting && formatOffice(posting.title, posting.unit);
  return (
    <ResultRow
      results={results}
      href={`/people/${id}`}
      leading={<Avatar fullName={name} photoUrl={details.photoUrl} isMuted={!isCurrent} />}
      title={name}
      subtitle={office && !isCurrent ? t('posting.former', { title: office }) : office}
    >
      {isCurrent && results.officeTitle && <Provenance personId={id} postingId={posting.id} />}
    </ResultRow>
  );
}

function ArticleBadge({ article, clause }: ArticleReference): ReactNode {
  const { t } = useTranslation('search');
  const [number, kind = 'main'] = article.split('-').reverse() as [string, ('ek' | 'gecici')?];
  const label = t(`article.${kind}`, { number: clause ? `${number}/${clause}` : number });
  return <Badge label={label} icon="bookmark-outline" accent="legislation" />;
}

function DocumentHit({ hit, results }: HitProps<SearchHit<'legislation' | 'caseLaw'>>): ReactNode {
  const { t } = useTranslation('legislation');
  const { formatDate } = useFormatter();
  const { group, id, name, details, reference } = hit;
  return (
    <ResultRow
      results={results}
      href={reference ? `/documents/${id}?${new URLSearchParams({ ...reference })}` : `/documents/${id}`}
      leading={<IconTile accent="legislation" icon={group === 'caseLaw' ? 'scale' : 'document-text'} />}
      title={name}
      subtitle={joinFacts(
        formatDocumentKind({ ...details, title: name }, t),
        details.number && formatDocumentNumber(details.number, t),
        details.date && formatDate(details.date),
      )}
    >
      {reference && <ArticleBadge {...reference} />}
    </ResultRow>
  );
}

function InstitutionHit({ hit: { id, name, details }, results }: HitProps<SearchHit<'institutions'>>): ReactNode {
  const { language, formatFullUnitName } = useFormatter();
  return (
    <ResultRow
      results={results}
      href={`/institutions/${id}`}
      leading={<IconTile accent="institutions" icon={INSTITUTION_ICONS[details.type]} />}
      title={getInstitutionName(name, language)}
      subtitle={formatFullUnitName(details.unit)}
    />
  );
}

function NewsHit({ hit: { group, id, name, details }, results }: HitProps<SearchHit<'articles' | 'news'>>): ReactNode {
  const { language, formatDate } = useFormatter();
  return (
    <ResultRow
      results={results}
      href={`/news/${id}`}
      leading={<IconTile accent="news" icon={group === 'articles' ? 'book' : 'newspaper'} />}
      title={language === 'en' ? (details.titleEn ?? name) : name}
      subtitle={formatDate(details.publishedAt)}
    />
  );
}

export function HitRow({ hit, results }: HitProps<SearchHit>): ReactNode {
  switch (hit.group) {
    case 'provinces':
    case 'districts':
      return <UnitHit hit={hit} results={results} />;
    case 'people':
      return <PersonHit hit={hit} results={results} />;
    case 'legislation':
    case 'caseLaw':
      return <DocumentHit hit={hit} results={results} />;
    case 'institutions':
      return <InstitutionHit hit={hit} results={results} />;
    case 'articles':
    case 'news':
      return <NewsHit hit={hit} results={results} />;
  }
}
