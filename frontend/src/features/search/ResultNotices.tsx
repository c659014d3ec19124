import { getUnitGroup } from '@salname/dataset/search/officeQuery';
import type { SearchResults } from '@salname/dataset/search/searchDataset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/lib/theme';

const MISSING_HOLDER_KEYS = {
  governor: 'common:office.noGovernor',
  district_governor: 'common:office.noDistrictGovernor',
  deputy_governor: 'noDeputyGovernor',
} as const;

/** An office query that leads with the unit found no holder there. */
function MissingHolderNotice({ officeTitle, groups }: SearchResults): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const firstHit = groups[0]?.hits[0];
  if (!officeTitle || firstHit?.group !== getUnitGroup(officeTitle)) return null;
  const isCentral = firstHit.group === 'districts' && firstHit.details.isCentral === 1;
  return (
    <Notice accent="districts" message={t(isCentral ? 'common:office.central' : MISSING_HOLDER_KEYS[officeTitle])} />
  );
}

export function ResultNotices({ results }: { results: SearchResults }): ReactNode {
  const { t } = useTranslation('search');
  return (
    <View style={styles.notices}>
      {!useIsOnline() && <Notice icon="cloud-offline-outline" message={t('offline')} />}
      <MissingHolderNotice {...results} />
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
