import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { NoMatchesState } from '@/components/NoMatchesState';
import { PickerChip } from '@/components/PickerChip';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { AreaChips } from '@/components/units/AreaChips';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useFormatter } from '@/hooks/useFormatter';
import { FIGURES } from '@/lib/unitFigures';

import { FigureSources } from './FigureSources';
import { buildRanking, buildRankingTable, type RankingOptions, rankingOptionsSchema } from './ranking';
import { RankingHeader } from './RankingHeader';
import { RankingListRow } from './RankingListRow';
import { useUnitsByType } from './useUnitsByType';

export function RankingsScreen(): ReactNode {
  const { t } = useTranslation(['compare', 'common']);
  const formatter = useFormatter();
  const router = useRouter();
  const exportCsv = useCsvExport();
  const query = useUnitsByType();
  const options = rankingOptionsSchema.parse(useLocalSearchParams());
  const ranking = buildRanking(query.data?.[options.type] ?? [], options, formatter);

  function changeOptions(changes: Partial<RankingOptions>): void {
    const { region, province, ...otherOptions } = { ...options, ...changes };
    router.setParams({ ...otherOptions, region: region ?? undefined, province: province ?? undefined });
  }

  return (
    <Screen
      title={t('rankings.title')}
      actions={
        <IconButton
          icon="download-outline"
          label={t('common:csv.export')}
          disabled={ranking.rows.length === 0}
          onPress={() => void exportCsv(buildRankingTable(ranking, formatter))}
        />
      }
    >
      <ChipRow>
        <PickerChip
          title={t('rankings.figure')}
          label={t(`common:figures.${options.figure}`)}
          options={FIGURES.map((value) => ({ value, label: t(`common:figures.${value}`) }))}
          value={options.figure}
          onChange={(figure) => changeOptions({ figure })}
        />
        <AreaChips
          accent="primary"
          area={{ region: options.region, provinceId: options.province }}
          onChange={({ region, provinceId }) => changeOptions({ region, province: provinceId })}
        />
      </ChipRow>
      <QueryView query={query} layout="detail">
        {() =>
          ranking.rows.length === 0 ? (
            <NoMatchesState onReset={() => changeOptions({ region: null, province: null })} />
          ) : (
            <CardList
              scrollResetKey={[options.figure, options.region, options.province].join()}
              data={ranking.rows}
              keyExtractor={({ unit }) => unit.id}
              renderRow={(row) => <RankingListRow row={row} figure={options.figure} />}
              ListHeaderComponent={<RankingHeader ranking={ranking} options={options} onChange={changeOptions} />}
              ListFooterComponent={FigureSources}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
