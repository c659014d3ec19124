import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
import { FootnoteRow } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useFormatter } from '@/hooks/useFormatter';

import type { UnitDetail } from './unitDetail';
import { describeFigure } from './unitTable';

export function FactsSection({ detail: { unit, record, population } }: { detail: UnitDetail }): ReactNode {
  const { t } = useTranslation(['units', 'common']);
  const formatter = useFormatter();
  const { formatNumber } = formatter;
  const latestYear = population.find(({ year }) => year === unit.populationYear);
  return (
    <Section
      title={t('facts.title')}
      action={{
        label: t('facts.rankings'),
        href: unit.type === 'province' ? '/rankings' : `/rankings?province=${unit.provinceId}`,
      }}
    >
      <RowCard>
        <FactRow label={describeFigure('development', unit, formatter)} value={formatNumber(unit.developmentRank)} />
        {unit.developmentLevel !== null && (
          <FactRow label={t('facts.developmentLevel')} value={`${unit.developmentLevel} / 6`} />
        )}
        {latestYear && (
          <FactRow
            label={t('facts.femaleAndMale', { year: latestYear.year })}
            value={`${formatNumber(latestYear.femalePopulation)} / ${formatNumber(latestYear.malePopulation)}`}
          />
        )}
        <FactRow label={t('facts.municipalities')} value={formatNumber(record.municipalityCount)} />
        <FactRow
          label={t('facts.neighborhoodsAndVillages')}
          value={`${formatNumber(record.neighborhoodCount)} / ${formatNumber(record.villageCount)}`}
        />
        {'isMetropolitan' in record && (
          <FactRow label={t('facts.metropolitan')} value={t(record.isMetropolitan ? 'facts.yes' : 'facts.no')} />
        )}
        {'isCoastal' in record && (
          <FactRow label={t('facts.coastal')} value={t(record.isCoastal ? 'facts.yes' : 'facts.no')} />
        )}
        {'phoneAreaCodes' in record ? (
          <FactRow label={t('facts.areaCode')} value={record.phoneAreaCodes.join(', ')} />
        ) : (
          <FactRow label={t('facts.districtCode')} value={record.id} />
        )}
        <FootnoteRow
          icon="document-text-outline"
          message={t('common:csv.sources', { sources: t('common:figureSources') })}
        />
      </RowCard>
    </Section>
  );
}
