import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import type { PostingDetail } from '@/database/postings';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/lib/theme';

import { SourcedHolder } from './AdministratorsSection';
import { findHoldersOnDate, maskDateInput, parseDateInput } from './officeHistory';

const COMPLETE_INPUT_LENGTH = 'DD.MM.YYYY'.length;

function DateAnswer({ postings, date }: { postings: PostingDetail[]; date: string | null }): ReactNode {
  const { t } = useTranslation('units');
  const { formatDate } = useFormatter();
  const today = useToday();
  if (date === null) return <Notice accent="danger" message={t('history.invalidDate')} />;
  if (date > today) return <Notice accent="danger" message={t('history.futureDate')} />;

  const holders = findHoldersOnDate(postings, date);
  const dateText = formatDate(date, 'long');
  if (holders.length === 0) return <Notice message={t('history.gap', { date: dateText })} />;
  const isCertain = holders.every((holder) => holder.isCertain);
  return (
    <>
      <Notice
        accent={isCertain ? 'people' : 'favourites'}
        message={t(!isCertain ? 'history.imprecise' : holders.length > 1 ? 'history.several' : 'history.found', {
          date: dateText,
        })}
      />
      {holders.map(({ posting }) => (
        <Card key={posting.id}>
          <SourcedHolder posting={posting} />
        </Card>
      ))}
    </>
  );
}

export function HolderOnDateSection({ postings }: { postings: PostingDetail[] }): ReactNode {
  const { t } = useTranslation('units');
  const [text, setText] = useState('');
  return (
    <Section title={t('history.question')}>
      <View aria-live="polite" style={styles.content}>
        <SearchField
          icon="calendar-outline"
          accent="people"
          inputMode="numeric"
          returnKeyType="done"
          placeholder={t('history.datePlaceholder')}
          value={text}
          onChangeText={(input) => setText(maskDateInput(input))}
        />
        {text.length === COMPLETE_INPUT_LENGTH && <DateAnswer postings={postings} date={parseDateInput(text)} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
