import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { useFormatter } from '@/hooks/useFormatter';

import { type ResultGroup, selectGroup } from './searchState';
import type { ResultSection } from './useResultSections';

interface GroupChipsProps {
  sections: ResultSection[];
  selectedGroup: ResultGroup | null;
}

/** One chip for each group with results. The selected group leads, so it is on screen even after "show all". */
export function GroupChips({ sections, selectedGroup }: GroupChipsProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const { formatNumber } = useFormatter();
  const counts = new Map(sections.map(({ group, totalCount }) => [group, totalCount]));
  const groups = new Set(selectedGroup ? [selectedGroup, ...counts.keys()] : counts.keys());
  return (
    <ChipRow key={selectedGroup}>
      <Chip
        label={t('common:all')}
        accent="legislation"
        isSelected={!selectedGroup}
        onPress={() => selectGroup(null)}
      />
      {[...groups].map((group) => (
        <Chip
          key={group}
          label={`${t(`groups.${group}`)} ${formatNumber(counts.get(group) ?? 0)}`}
          accent="legislation"
          isSelected={group === selectedGroup}
          onPress={() => selectGroup(group)}
        />
      ))}
    </ChipRow>
  );
}
