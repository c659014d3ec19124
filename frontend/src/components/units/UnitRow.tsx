import { getUnitType } from '@salname/dataset/records/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/database/units';
import { useFormatter } from '@/hooks/useFormatter';
import { getUnitPath } from '@/lib/routes';
import { type AccentName, useTheme } from '@/lib/theme';

import { UnitOutline } from '../geometry/UnitOutline';
import { IconTile } from '../IconTile';
import { ListRow, type ListRowProps } from '../ListRow';

export function getUnitAccent(unitId: string): AccentName {
  return getUnitType(unitId) === 'province' ? 'primary' : 'districts';
}

export function UnitTile({ unitId }: { unitId: string }): ReactNode {
  const accent = getUnitAccent(unitId);
  const { color } = useTheme().accents[accent];
  return (
    <IconTile accent={accent}>
      <UnitOutline unitId={unitId} size={28} color={color} />
    </IconTile>
  );
}

/** A link to a unit. The default subtitle names a province's plate code and region, or a district's province. */
export function UnitRow({ unit, ...props }: { unit: Unit } & Partial<ListRowProps>): ReactNode {
  const { t } = useTranslation();
  const { formatUnitName, formatRegion } = useFormatter();
  const subtitle =
    unit.type === 'province'
      ? `${unit.id} · ${formatRegion(unit)}`
      : t('unit.provinceLabel', { name: unit.provinceName });
  return (
    <ListRow
      href={getUnitPath(unit.id)}
      leading={<UnitTile unitId={unit.id} />}
      title={formatUnitName(unit)}
      subtitle={subtitle}
      {...props}
    />
  );
}
