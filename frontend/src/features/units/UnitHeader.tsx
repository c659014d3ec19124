import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { UnitShape } from '@/components/geometry/UnitShape';
import { HeaderCard } from '@/components/HeaderCard';
import { Text } from '@/components/Text';
import { getUnitAccent } from '@/components/units/UnitRow';
import type { Unit } from '@/database/units';
import { useFormatter } from '@/hooks/useFormatter';
import { lightTheme, onDarkColors } from '@/lib/theme';
import { getFigure } from '@/lib/unitFigures';

/** A longer name takes a smaller title and outline, so that it does not break inside the word. */
const SHORT_NAME_MAX_LENGTH = 10;

function PlateCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('units');
  return (
    <View accessible role="img" aria-label={t('plateCode', { code })} style={styles.plate}>
      <View style={styles.plateBand}>
        <Text variant="control" color={onDarkColors.text} maxFontSizeMultiplier={1} style={styles.country}>
          TR
        </Text>
      </View>
      <Text variant="row" color={lightTheme.colors.text} maxFontSizeMultiplier={1.3} style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

export function UnitHeader({ unit, coverUrl }: { unit: Unit; coverUrl: string | null }): ReactNode {
  const { t } = useTranslation(['units', 'common']);
  const { formatUnitName, formatRegion, formatNumber } = useFormatter();
  const name = formatUnitName(unit);
  const isShortName = name.length <= SHORT_NAME_MAX_LENGTH;
  const shapeWidth = Math.min(150, (useWindowDimensions().width - 200) * (isShortName ? 0.62 : 0.4));
  const isProvince = unit.type === 'province';
  return (
    <HeaderCard
      accent={getUnitAccent(unit.id)}
      overline={isProvince ? <PlateCode code={unit.id} /> : undefined}
      title={name}
      titleVariant={isShortName ? 'title' : 'heading'}
      subtitle={
        isProvince
          ? formatRegion(unit)
          : `${t('common:unit.provinceLabel', { name: unit.provinceName })} · ${formatRegion(unit)}`
      }
      coverUrl={coverUrl}
      artwork={<UnitShape unitId={unit.id} width={shapeWidth} height={100} />}
      statistics={[
        { value: formatNumber(unit.population), label: t('figureHeadings.population', { year: unit.populationYear }) },
        { value: formatNumber(getFigure(unit, 'area')), label: 'km²' },
        { value: formatNumber(getFigure(unit, 'density'), 1), label: t('common:densityUnit') },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: onDarkColors.text,
  },
  plateBand: { justifyContent: 'flex-end', paddingHorizontal: 3, backgroundColor: '#1D4ED8' },
  country: { fontSize: 11 },
  code: { paddingHorizontal: 8, paddingVertical: 3 },
});
