import { POSTING_TITLES } from '@salname/dataset/records/people';

import type { CsvTable } from '@/hooks/useCsvExport';
import type { Formatter } from '@/lib/formatter';
import { translators } from '@/lib/i18n';

import type { Appointment, DecreeSummary, Post } from './queries';

export interface AppointmentText {
  previousPost: string;
  newPost: string | null;
  note: string | null;
}

function describePost({ text, title, unit }: Post, { language, formatOffice }: Formatter): string {
  const t = translators[language].getFixedT(null, 'appointments');
  if (title && unit) return formatOffice(title, unit);
  if (unit && text.endsWith('Valiliği Kaymakam Adayı')) return t('candidate', { province: unit.name });
  return text === 'İçişleri Bakanlığı emrine' ? t('ministryDisposal') : text;
}

/** A cancellation keeps the gazette's sentence, which names the cancelled decree and post. */
export function describeAppointment(appointment: Appointment, formatter: Formatter): AppointmentText {
  const t = translators[formatter.language].getFixedT(null, 'appointments');
  const { previousPost, newPost, isCancellation, isCancelledLater } = appointment;
  const cancellationNote = isCancellation ? t('cancellation') : null;
  return {
    previousPost: isCancellation ? previousPost.text : describePost(previousPost, formatter),
    newPost: newPost && describePost(newPost, formatter),
    note: isCancelledLater ? t('cancelledLater') : cancellationNote,
  };
}

/** Names the decree after the title that it fills most often. */
export function describeDecree({ entryCounts }: DecreeSummary, { language }: Formatter): string {
  const t = translators[language].getFixedT(null, 'appointments');
  const highestCount = Math.max(...POSTING_TITLES.map((title) => entryCounts[title]));
  const kind = POSTING_TITLES.find((title) => highestCount > 0 && entryCounts[title] === highestCount) ?? 'other';
  return t(`headline.${kind}`, { count: entryCounts[kind] });
}

/** `25 Kas 2026 · Karar 2026/398`. */
export function citeDecree({ number, date }: Appointment['decree'], { language, formatDate }: Formatter): string {
  return `${formatDate(date)} · ${translators[language].t('appointments:decree', { number })}`;
}

export function buildAppointmentTable(
  decree: DecreeSummary,
  appointments: Appointment[],
  formatter: Formatter,
): CsvTable {
  const t = translators[formatter.language].getFixedT(null, 'appointments');
  const header = (['row', 'person', 'previousPost', 'newPost', 'note'] as const).map((name) => t(`columns.${name}`));
  const rows = appointments.map((appointment) => {
    const { previousPost, newPost, note } = describeAppointment(appointment, formatter);
    return [appointment.rowNumber, appointment.fullName, previousPost, newPost, note];
  });
  return {
    title: `${t('title')}, ${t('decree', { number: decree.number })}`,
    rows: [header, ...rows],
    sources: `${decree.sourceTitle}, ${formatter.formatDate(decree.date)}, ${decree.sourceUrl}`,
  };
}
