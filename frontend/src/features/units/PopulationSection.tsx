import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, BadgeRow } from '@/components/Badge';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/LineChart';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { getUnitAccent } from '@/components/units/UnitRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/lib/theme';
import { CHANGE_BASE_YEARS, getFigure } from '@/lib/unitFigures';

import type { UnitDetail } from './unitDetail';

export function PopulationSection({ detail }: { detail: UnitDetail }): ReactNode {
  const { t } = useTranslation(['units', 'common']);
  const { formatNumber, formatCompactNumber, formatSignedPercent, formatUnitName } = useFormatter();
  const { accents } = useTheme();
  const { unit, population, populationRank, peerCount } = detail;
  const accent = getUnitAccent(unit.id);
  const change = getFigure(unit, 'change');
  const title = t('common:figures.population');
  const points = population.map((record) => ({ year: record.year, value: record.population }));
  return (
    <Section title={title} action={{ label: t('compare'), href: `/compare?units=${unit.id}` }}>
      <Card isPadded>
        <BadgeRow>
          <Badge accent={accent} label={t(`rank.${unit.type}`, { rank: populationRank, total: peerCount })} />
          {change !== null && (
            <Badge
              accent={change < 0 ? 'institutions' : 'people'}
              label={t('change', {
                baseYear: CHANGE_BASE_YEARS[unit.type],
                year: unit.populationYear,
                change: formatSignedPercent(change),
              })}
            />
          )}
        </BadgeRow>
        {points.length > 1 && (
          <LineChart
            title={title}
            series={[{ label: formatUnitName(unit), color: accents[accent].color, points }]}
            formatValue={(value) => formatNumber(value)}
            formatTick={formatCompactNumber}
          />
        )}
        <Text variant="footnote">{t(`populationSource.${unit.type}`)}</Text>
      </Card>
    </Section>
  );
}
