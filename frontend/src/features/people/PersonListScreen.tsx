import { POSTING_TITLES } from '@salname/dataset/records/people';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { FilteredListScreen, ListSummary } from '@/components/FilteredListScreen';
import { ListRow } from '@/components/ListRow';
import { NoMatchesState } from '@/components/NoMatchesState';
import { QueryView } from '@/components/QueryView';
import { SelectChip } from '@/components/SelectChip';
import { AreaChips } from '@/components/units/AreaChips';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';

import { arrangePeople, listPeople, type PersonSummary, usePersonListFilters } from './personList';

const SORTS = ['name', 'plate', 'newest'] as const;
const { setState: setFilters, getInitialState } = usePersonListFilters;

function PersonRow({ person, showsStartDate }: { person: PersonSummary; showsStartDate: boolean }): ReactNode {
  const { t } = useTranslation('people');
  const { formatOffice, formatDate } = useFormatter();
  const { title, unitId, unitName, provinceId, provinceName, startDate } = person;
  const office =
    title && provinceId
      ? formatOffice(title, { id: unitId, name: unitName, provinceId, provinceName })
      : t('noCurrentPosting');
  return (
    <ListRow
      href={`/people/${person.id}`}
      leading={<Avatar fullName={person.fullName} photoUrl={person.photoUrl} isMuted={title === null} />}
      title={person.fullName}
      subtitle={showsStartDate && startDate !== 'unknown' ? `${office} · ${formatDate(startDate)}` : office}
    />
  );
}

export function PersonListScreen(): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const filters = usePersonListFilters();
  const appliedFilters = useDeferredValue(filters);
  const query = useDatasetQuery(['people'], listPeople);
  const people = useMemo(() => arrangePeople(query.data ?? [], appliedFilters), [query.data, appliedFilters]);
  const titleOptions = [
    ...POSTING_TITLES.map((value) => ({ value, label: t(`common:titles.${value}`) })),
    { value: 'none' as const, label: t('noCurrentPosting') },
  ];

  return (
    <FilteredListScreen
      title={t('list.title')}
      accent="people"
      placeholder={t('list.placeholder')}
      query={filters.query}
      onQueryChange={(text) => setFilters({ query: text })}
      chips={
        <>
          <SelectChip
            title={t('table.title')}
            accent="people"
            options={titleOptions}
            value={filters.title}
            onChange={(title) => setFilters({ title })}
          />
          <AreaChips area={filters.area} accent="people" onChange={(area) => setFilters({ area })} />
          {SORTS.map((sort) => (
            <Chip
              key={sort}
              accent="people"
              label={t(`list.sort.${sort}`)}
              isSelected={sort === filters.sort}
              onPress={() => setFilters({ sort })}
            />
          ))}
        </>
      }
    >
      <QueryView query={query} layout="list">
        {() =>
          people.length === 0 ? (
            <NoMatchesState onReset={() => setFilters(getInitialState())} />
          ) : (
            <CardList
              scrollResetKey={appliedFilters}
              data={people}
              keyExtractor={(person) => person.id}
              ListHeaderComponent={<ListSummary text={t('list.count', { count: people.length })} />}
              renderRow={(person) => <PersonRow person={person} showsStartDate={appliedFilters.sort === 'newest'} />}
            />
          )
        }
      </QueryView>
    </FilteredListScreen>
  );
}
