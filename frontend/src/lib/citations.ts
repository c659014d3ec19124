import type { PostingDetail } from '@/database/postings';
import type { Unit } from '@/database/units';

import type { Formatter } from './formatter';
import { translators } from './i18n';
import { describeProvenance } from './provenance';

/** One quotable sentence about a posting, with its source and confirmation date. */
export function buildHolderSentence(posting: PostingDetail, formatter: Formatter): string {
  return translators[formatter.language].t(
    posting.endDate === null ? 'people:sentence.current' : 'people:sentence.former',
    {
      office: formatter.formatOffice(posting.title, posting.unit),
      name: posting.fullName,
      period: formatter.formatPeriod(posting),
      provenance: describeProvenance(posting, formatter),
      url: posting.sourceUrl,
    },
  );
}

export function buildUnitSummary(unit: Unit, holder: PostingDetail | null, formatter: Formatter): string {
  const summary = translators[formatter.language].t('units:summary', {
    name: formatter.formatFullUnitName(unit),
    population: formatter.formatNumber(unit.population),
    year: unit.populationYear,
    area: formatter.formatNumber(unit.areaKm2),
  });
  return holder ? `${buildHolderSentence(holder, formatter)}\n\n${summary}` : summary;
}
