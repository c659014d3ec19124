import { format } from 'date-fns/format';
import { useState } from 'react';

/** The device's date when the component mounted, as YYYY-MM-DD. */
export function useToday(): string {
  const [today] = useState(() => format(Date.now(), 'yyyy-MM-dd'));
  return today;
}
