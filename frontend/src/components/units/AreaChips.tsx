import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listUnits } from '@/database/units';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';
import type { AreaFilter } from '@/lib/areaFilter';
import type { AccentName } from '@/lib/theme';

import { SelectChip } from '../SelectChip';

interface AreaChipsProps {
  area: AreaFilter;
  onChange: (area: AreaFilter) => void;
  accent: AccentName;
  hasProvinceChip?: boolean;
}

/** Region and province filters. A region narrows the provinces on offer. */
export function AreaChips({ area, onChange, accent, hasProvinceChip = true }: AreaChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatRegion } = useFormatter();
  const { data: provinces = [] } = useDatasetQuery(['units', 'province'], (database) =>
    listUnits(database, 'province'),
  );
  const regionLabels = new Map(provinces.map((province) => [province.region, formatRegion(province)]));
  return (
    <>
      <SelectChip
        title={t('unit.region')}
        accent={accent}
        options={Array.from(regionLabels, ([value, label]) => ({ value, label }))}
        value={area.region}
        onChange={(region) => onChange({ region, provinceId: null })}
      />
      {hasProvinceChip && (
        <SelectChip
          title={t('unit.province')}
          accent={accent}
          options={provinces
            .filter(({ region }) => area.region === null || region === area.region)
            .map(({ id, name }) => ({ value: id, label: name }))}
          value={area.provinceId}
          onChange={(provinceId) => onChange({ region: area.region, provinceId })}
        />
      )}
    </>
  );
}
