import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { UnitShape } from '@/components/geometry/UnitShape';
import { HeaderCard } from '@/components/HeaderCard';
import { IconButton } from '@/components/IconButton';
import { FootnoteRow } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { listUnitPostings, type PostingDetail } from '@/database/postings';
import { getUnit, type Unit } from '@/database/units';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useFormatter } from '@/hooks/useFormatter';
import { buildPostingTable } from '@/lib/postingTable';
import { getUnitPath } from '@/lib/routes';

import { SourcedHolder } from './AdministratorsSection';
import { HolderOnDateSection } from './HolderOnDateSection';

interface OfficeHistory {
  unit: Unit;
  holders: PostingDetail[];
  deputies: PostingDetail[];
}

async function getOfficeHistory(database: SqlExecutor, unitId: string): Promise<OfficeHistory | null> {
  const [unit, postings] = await Promise.all([getUnit(database, unitId), listUnitPostings(database, unitId)]);
  return (
    unit && {
      unit,
      holders: postings.filter(({ title }) => title !== 'deputy_governor'),
      deputies: postings.filter(({ title }) => title === 'deputy_governor'),
    }
  );
}

function PostingsSection({ title, postings }: { title: string; postings: PostingDetail[] }): ReactNode {
  const { t } = useTranslation('people');
  if (postings.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {postings.map((posting) => (
          <SourcedHolder key={posting.id} posting={posting} />
        ))}
        <FootnoteRow message={t('timeline.caveat')} />
      </RowCard>
    </Section>
  );
}

export function OfficeHistoryScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['units', 'common']);
  const formatter = useFormatter();
  const exportCsv = useCsvExport();
  const query = useDatasetQuery(['officeHistory', id], (database) => getOfficeHistory(database, id));
  const postings = query.data ? [...query.data.holders, ...query.data.deputies] : [];
  const unitName = query.data ? formatter.formatFullUnitName(query.data.unit) : '';

  const exportButton = (
    <IconButton
      icon="download-outline"
      label={t('common:csv.export')}
      onPress={() => void exportCsv(buildPostingTable(`${unitName}: ${t('history.title')}`, postings, formatter))}
    />
  );

  return (
    <Screen title={t('history.title')} actions={postings.length > 0 && exportButton}>
      <QueryView query={query} layout="detail">
        {({ unit, holders, deputies }) =>
          postings.length === 0 ? (
            <EmptyState
              icon="time-outline"
              accent="people"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage', { name: unitName })}
              action={{ label: t('history.emptyAction'), href: `${getUnitPath(unit.provinceId)}/history` }}
            />
          ) : (
            <ScrollContent>
              <HeaderCard
                accent="people"
                titleVariant="heading"
                title={unitName}
                subtitle={t(`history.count.${unit.type}`, { count: holders.length })}
                artwork={<UnitShape unitId={id} width={84} height={64} />}
              />
              <HolderOnDateSection postings={holders} />
              <PostingsSection title={t(`history.holders.${unit.type}`)} postings={holders} />
              <PostingsSection title={t('deputies')} postings={deputies} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
