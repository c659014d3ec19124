import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/QueryView';
import { OptionSheet } from '@/components/SelectChip';
import { Sheet } from '@/components/Sheet';
import { useFormatter } from '@/hooks/useFormatter';

import { useUnitsByType } from './useUnitsByType';

interface UnitPickerProps {
  excludedIds: string[];
  onSelect: (unitId: string) => void;
  onClose: () => void;
}

export function UnitPicker({ excludedIds, onSelect, onClose }: UnitPickerProps): ReactNode {
  const { t } = useTranslation(['compare', 'common']);
  const { formatUnitName, formatRegion } = useFormatter();
  const query = useUnitsByType();
  if (query.isPending) return null;
  if (query.isError) {
    return (
      <Sheet title={t('addUnit')} onClose={onClose}>
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      </Sheet>
    );
  }

  const options = [...query.data.province, ...query.data.district]
    .filter(({ id }) => !excludedIds.includes(id))
    .map((unit) => ({
      value: unit.id,
      label: formatUnitName(unit),
      description:
        unit.type === 'province'
          ? `${unit.id} · ${formatRegion(unit)}`
          : t('common:unit.provinceLabel', { name: unit.provinceName }),
    }));
  return <OptionSheet title={t('addUnit')} options={options} onChange={onSelect} onClose={onClose} />;
}
