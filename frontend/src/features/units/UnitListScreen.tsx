import type { UnitType } from '@salname/dataset/records/units';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { FilteredListScreen, ListSummary } from '@/components/FilteredListScreen';
import { IconButton } from '@/components/IconButton';
import { NoMatchesState } from '@/components/NoMatchesState';
import { QueryView } from '@/components/QueryView';
import { AreaChips } from '@/components/units/AreaChips';
import { UnitRow } from '@/components/units/UnitRow';
import { listUnits } from '@/database/units';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useFormatter } from '@/hooks/useFormatter';
import { FIGURES, getFigure } from '@/lib/unitFigures';

import { arrangeUnits, isFigure, unitListStores, type UnitSort } from './unitList';
import { buildUnitTable, describeFigure } from './unitTable';

function UnitListScreen({ type }: { type: UnitType }): ReactNode {
  const { t } = useTranslation(['units', 'common']);
  const formatter = useFormatter();
  const exportCsv = useCsvExport();
  const useStore = unitListStores[type];
  const filters = useStore();
  const appliedFilters = useDeferredValue(filters);
  const query = useDatasetQuery(['units', type], (database) => listUnits(database, type));
  const units = useMemo(
    () => arrangeUnits(query.data ?? [], appliedFilters, formatter),
    [query.data, appliedFilters, formatter],
  );

  const accent = type === 'province' ? 'primary' : 'districts';
  const title = t(`list.title.${type}`);
  const sorts: UnitSort[] = type === 'province' ? ['name', 'plate', ...FIGURES] : ['name', ...FIGURES];
  const figure = isFigure(appliedFilters.sort) ? appliedFilters.sort : null;
  const summary = [
    t(`list.count.${type}`, { count: units.length }),
    figure && units[0] && describeFigure(figure, units[0], formatter),
  ];

  return (
    <FilteredListScreen
      title={title}
      accent={accent}
      placeholder={t(`list.placeholder.${type}`)}
      query={filters.query}
      onQueryChange={(text) => useStore.setState({ query: text })}
      actions={
        <IconButton
          icon="download-outline"
          label={t('common:csv.export')}
          disabled={units.length === 0}
          onPress={() => void exportCsv(buildUnitTable(title, units, formatter))}
        />
      }
      chips={
        <>
          <AreaChips
            area={filters.area}
            accent={accent}
            hasProvinceChip={type === 'district'}
            onChange={(area) => useStore.setState({ area })}
          />
          {sorts.map((sort) => (
            <Chip
              key={sort}
              accent={accent}
              label={isFigure(sort) ? t(`common:figures.${sort}`) : t(`list.sort.${sort}`)}
              isSelected={sort === filters.sort}
              onPress={() => useStore.setState({ sort })}
            />
          ))}
        </>
      }
    >
      <QueryView query={query} layout="list">
        {() =>
          units.length === 0 ? (
            <NoMatchesState onReset={() => useStore.setState(useStore.getInitialState())} />
          ) : (
            <CardList
              scrollResetKey={appliedFilters}
              data={units}
              keyExtractor={(unit) => unit.id}
              ListHeaderComponent={<ListSummary text={summary.filter(Boolean).join(' · ')} />}
              renderRow={(unit) => (
                <UnitRow
                  unit={unit}
                  value={figure ? formatter.formatFigure(figure, getFigure(unit, figure)) : undefined}
                />
              )}
            />
          )
        }
      </QueryView>
    </FilteredListScreen>
  );
}

export function ProvinceListScreen(): ReactNode {
  return <UnitListScreen type="province" />;
}

export function DistrictListScreen(): ReactNode {
  return <UnitListScreen type="district" />;
}
