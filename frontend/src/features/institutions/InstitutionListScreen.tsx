import { INSTITUTION_TYPES } from '@salname/dataset/records/institutions';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { FilteredListScreen, ListSummary } from '@/components/FilteredListScreen';
import { NoMatchesState } from '@/components/NoMatchesState';
import { QueryView } from '@/components/QueryView';
import { SelectChip } from '@/components/SelectChip';
import { AreaChips } from '@/components/units/AreaChips';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { WHOLE_COUNTRY } from '@/lib/areaFilter';

import { type InstitutionFilters, listInstitutions } from './institutionQueries';
import { InstitutionRow } from './InstitutionRow';

const SORTS = ['name', 'plate'] as const;
const INITIAL_FILTERS: InstitutionFilters = { query: '', area: WHOLE_COUNTRY, type: null, sort: 'name' };

const useInstitutionList = create(() => ({ filters: INITIAL_FILTERS, pageCount: 1 }));

function setFilters(changes: Partial<InstitutionFilters>): void {
  useInstitutionList.setState(({ filters }) => ({ filters: { ...filters, ...changes }, pageCount: 1 }));
}

export function InstitutionListScreen(): ReactNode {
  const { t } = useTranslation('institutions');
  const { formatNumber, formatFullUnitName } = useFormatter();
  const { filters, pageCount } = useInstitutionList();
  const query = useDatasetQuery(
    ['institutions', filters, pageCount],
    (database) => listInstitutions(database, filters, pageCount),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

  return (
    <FilteredListScreen
      title={t('list.title')}
      accent="institutions"
      placeholder={t('list.placeholder')}
      query={filters.query}
      onQueryChange={(text) => setFilters({ query: text })}
      chips={
        <>
          <SelectChip
            title={t('type')}
            accent="institutions"
            options={INSTITUTION_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
            value={filters.type}
            onChange={(type) => setFilters({ type })}
          />
          <AreaChips area={filters.area} accent="institutions" onChange={(area) => setFilters({ area })} />
          {SORTS.map((sort) => (
            <Chip
              key={sort}
              accent="institutions"
              label={t(`list.sort.${sort}`)}
              isSelected={sort === filters.sort}
              onPress={() => setFilters({ sort })}
            />
          ))}
        </>
      }
    >
      <QueryView query={query} layout="list">
        {({ institutions, totalCount }) =>
          totalCount === 0 ? (
            <NoMatchesState onReset={() => setFilters(INITIAL_FILTERS)} />
          ) : (
            <CardList
              scrollResetKey={filters}
              data={institutions}
              keyExtractor={(institution) => institution.id}
              ListHeaderComponent={
                <ListSummary text={t('list.count', { count: totalCount, value: formatNumber(totalCount) })} />
              }
              onEndReachedThreshold={2}
              onEndReached={() =>
                institutions.length < totalCount && useInstitutionList.setState({ pageCount: pageCount + 1 })
              }
              renderRow={(row) => (
                <InstitutionRow
                  institution={row}
                  unitName={formatFullUnitName({ ...row, id: row.unitId, name: row.unitName })}
                />
              )}
            />
          )
        }
      </QueryView>
    </FilteredListScreen>
  );
}
