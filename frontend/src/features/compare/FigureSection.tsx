import { getUnitType } from '@salname/dataset/records/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/Card';
import { FootnoteRow } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { getUnitPath } from '@/lib/routes';
import { spacing, TOUCH_TARGET_SIZE } from '@/lib/theme';

import { Bar } from './Bar';
import type { FigureGroup } from './figureGroups';

interface FigureSectionProps {
  group: FigureGroup;
  getUnitColor: (unitId: string) => string;
}

export function FigureSection({ group: { figure, title, bars }, getUnitColor }: FigureSectionProps): ReactNode {
  const { t } = useTranslation('compare');
  const { formatFigure } = useFormatter();
  const unitType = bars.every(({ unitId }) => getUnitType(unitId) === 'district') ? 'district' : 'province';
  return (
    <Section title={title} action={{ label: t('rankings.link'), href: `/rankings?figure=${figure}&type=${unitType}` }}>
      <RowCard>
        <View style={styles.bars}>
          {bars.map(({ unitId, label, value, extent }) => (
            <Touchable key={unitId} href={getUnitPath(unitId)} feedback="highlight" style={styles.row}>
              <View style={styles.texts}>
                <Text style={styles.label}>{label}</Text>
                <Text variant="row" style={styles.value}>
                  {formatFigure(figure, value)}
                </Text>
              </View>
              <Bar extent={extent} color={getUnitColor(unitId)} height={9} />
            </Touchable>
          ))}
        </View>
        {figure === 'development' && <FootnoteRow message={t('notes.development')} />}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  bars: { paddingTop: 6, paddingBottom: 10 },
  row: { minHeight: TOUCH_TARGET_SIZE, gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 5 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexShrink: 1, fontSize: 14 },
  value: { marginLeft: 'auto' },
});
