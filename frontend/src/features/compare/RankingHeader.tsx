import { unitType } from '@salname/dataset/records/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnitShape } from '@/components/geometry/UnitShape';
import { HeaderCard } from '@/components/HeaderCard';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { onDarkColors, spacing } from '@/lib/theme';

import type { Ranking, RankingOptions } from './ranking';

interface RankingHeaderProps {
  ranking: Ranking;
  options: RankingOptions;
  onChange: (options: Partial<RankingOptions>) => void;
}

export function RankingHeader({ ranking, options, onChange }: RankingHeaderProps): ReactNode {
  const { t } = useTranslation('compare');
  const oppositeOrder = options.order === 'highestFirst' ? 'lowestFirst' : 'highestFirst';
  return (
    <>
      <HeaderCard
        accent={options.type === 'province' ? 'primary' : 'districts'}
        title={ranking.title}
        subtitle={ranking.scope}
        titleVariant="heading"
        artwork={<UnitShape unitId={options.province} width={92} height={64} />}
      >
        {options.figure === 'development' && (
          <Text variant="caption" color={onDarkColors.secondaryText}>
            {t('notes.development')}
          </Text>
        )}
      </HeaderCard>
      <View style={styles.unitType}>
        <SegmentedControl
          label={t('rankings.unitType')}
          options={unitType.options.map((value) => ({ value, label: t(`rankings.${value}`) }))}
          value={options.type}
          onChange={(type) => onChange(type === 'province' ? { type, province: null } : { type })}
        />
      </View>
      <Section
        title={t(`rankings.${options.order}`)}
        action={{ label: t('rankings.reverse'), onPress: () => onChange({ order: oppositeOrder }) }}
      />
    </>
  );
}

const styles = StyleSheet.create({ unitType: { marginTop: spacing.md } });
