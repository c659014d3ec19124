import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostingDetail } from '@/database/postings';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { describeProvenance } from '@/lib/provenance';

import { Avatar } from '../Avatar';
import { ListRow, type ListRowProps } from '../ListRow';
import { FootnoteRow } from '../Notice';

interface HolderRowProps extends Partial<ListRowProps> {
  posting: PostingDetail;
  /** Names the unit too, for a governor shown on a district's page. */
  showsUnit?: boolean;
}

/** A link to the person who holds or held a posting. */
export function HolderRow({ posting, showsUnit = false, ...props }: HolderRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatOffice, formatPeriod } = useFormatter();
  const isFormer = posting.endDate !== null;
  const title = showsUnit ? formatOffice(posting.title, posting.unit) : t(`titles.${posting.title}`);
  return (
    <ListRow
      href={`/people/${posting.personId}`}
      leading={<Avatar fullName={posting.fullName} photoUrl={posting.photoUrl} isMuted={isFormer} />}
      title={posting.fullName}
      subtitle={`${isFormer ? t('posting.former', { title }) : title} · ${formatPeriod(posting)}`}
      {...props}
    />
  );
}

/** A posting's source and last confirmation. It opens the source. */
export function SourceRow({ posting }: { posting: PostingDetail }): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <FootnoteRow
      icon="document-text-outline"
      message={describeProvenance(posting, useFormatter(), '\n')}
      onPress={() => openUrl(posting.sourceUrl)}
    />
  );
}
