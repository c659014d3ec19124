import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FootnoteRow } from '@/components/Notice';
import { Text } from '@/components/Text';
import { HolderRow } from '@/components/units/HolderRow';
import type { Unit } from '@/database/units';
import { useFormatter } from '@/hooks/useFormatter';
import { describeProvenance } from '@/lib/provenance';
import { spacing } from '@/lib/theme';

import type { UnitCardData } from '../queries';

function getVacancyKey(unit: Unit): 'central' | 'noDistrictGovernor' | 'noGovernor' {
  if (unit.type === 'province') return 'noGovernor';
  return unit.isCentral ? 'central' : 'noDistrictGovernor';
}

/** Who administers the unit: its own holder, or else why there is none, the last one and the province's governor. */
export function OfficeRows({ unit, office: { holder, formerHolder, provinceGovernor } }: UnitCardData): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const postings = [holder, formerHolder, provinceGovernor].filter((posting) => posting !== null);
  return (
    <>
      {!holder && <FootnoteRow message={t(`office.${getVacancyKey(unit)}`)} />}
      {postings.map((posting) => (
        <View key={posting.id}>
          <HolderRow posting={posting} showsUnit={posting === provinceGovernor} />
          <Text variant="footnote" style={styles.source}>
            {describeProvenance(posting, formatter)}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  source: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
