import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RowCard } from '@/components/Card';
import { UnitShape } from '@/components/geometry/UnitShape';
import { HeaderCard } from '@/components/HeaderCard';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { LatestAppointmentsSection } from '@/features/appointments/LatestAppointmentsSection';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/lib/theme';

import { type DatasetTotals, getDatasetTotals } from './datasetTotals';
import { ModuleTile } from './ModuleTile';

function ExploreContent({ totals }: { totals: DatasetTotals }): ReactNode {
  const { t } = useTranslation(['explore', 'common', 'units', 'people', 'institutions']);
  const { formatNumber, formatCompactNumber } = useFormatter();
  const shapeWidth = Math.min(240, (useWindowDimensions().width - 210) * 0.82);
  const { provinceCount, districtCount, institutionCount, documentCount } = totals;
  return (
    <ScrollContent>
      <HeaderCard
        accent="primary"
        overline={t('common:appSubtitle')}
        title={t('common:appName')}
        artwork={<UnitShape unitId={null} width={shapeWidth} height={shapeWidth * 0.46} />}
        statistics={[
          { value: formatNumber(provinceCount), label: t('provinces') },
          { value: formatNumber(districtCount), label: t('districts') },
          {
            value: formatCompactNumber(totals.population),
            label: t('units:figureHeadings.population', { year: totals.populationYear }),
          },
        ]}
      />
      <View style={styles.grid}>
        <ModuleTile
          href="/provinces"
          icon="map"
          accent="primary"
          title={t('units:list.title.province')}
          subtitle={t('units:list.count.province', { count: provinceCount })}
        />
        <ModuleTile
          href="/districts"
          icon="location"
          accent="districts"
          title={t('units:list.title.district')}
          subtitle={t('units:list.count.district', { count: districtCount })}
        />
        <ModuleTile
          href="/people"
          icon="people"
          accent="people"
          title={t('people:list.title')}
          subtitle={t('peopleSubtitle')}
        />
        <ModuleTile
          href="/institutions"
          icon="business"
          accent="institutions"
          title={t('institutions:list.title')}
          subtitle={t('institutions:list.count', { count: institutionCount, value: formatNumber(institutionCount) })}
        />
        <ModuleTile
          href="/legislation"
          icon="library"
          accent="legislation"
          title={t('legislation')}
          subtitle={t('documentCount', { value: formatNumber(documentCount) })}
        />
        <ModuleTile href="/news" icon="newspaper" accent="news" title={t('news')} subtitle={t('newsSubtitle')} />
      </View>
      <LatestAppointmentsSection />
      <Section title={t('tools')}>
        <RowCard>
          <ListRow
            href="/compare"
            leading={<IconTile accent="primary" icon="git-compare" />}
            title={t('units:compare')}
            subtitle={t('compareSubtitle')}
          />
          <ListRow
            href="/rankings"
            leading={<IconTile accent="districts" icon="podium" />}
            title={t('units:facts.rankings')}
            subtitle={t('rankingsSubtitle')}
          />
        </RowCard>
      </Section>
    </ScrollContent>
  );
}

export function ExploreScreen(): ReactNode {
  const query = useDatasetQuery(['totals'], getDatasetTotals);
  return (
    <Screen>
      <QueryView query={query} layout="detail">
        {(totals) => <ExploreContent totals={totals} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: spacing.md } });
