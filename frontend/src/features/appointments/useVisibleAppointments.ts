import { normalizeSearchText } from '@salname/dataset/text/normalize';
import { useMemo } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { filterByText } from '@/lib/textFilter';

import { involvesUnit } from './appointmentFilters';
import { describeAppointment } from './appointmentText';
import type { Appointment } from './queries';

/** Applies the province filter, and matches `query` against the text that each row shows. */
export function useVisibleAppointments(
  appointments: Appointment[],
  provinceId: string | null,
  query: string,
): Appointment[] {
  const formatter = useFormatter();
  const searchableRows = useMemo(
    () =>
      appointments.map((appointment) => {
        const { previousPost, newPost } = describeAppointment(appointment, formatter);
        return { appointment, text: normalizeSearchText([appointment.fullName, previousPost, newPost].join(' ')) };
      }),
    [appointments, formatter],
  );
  return filterByText(searchableRows, query, ({ text }) => text)
    .map(({ appointment }) => appointment)
    .filter((appointment) => provinceId === null || involvesUnit(appointment, provinceId));
}
