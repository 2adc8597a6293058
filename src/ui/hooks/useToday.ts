import dayjs from 'dayjs';
import { useState } from 'react';
import type { IsoDate } from '../../domain/model';

/** The local date on which the component mounted. */
export function useToday(): IsoDate {
  const [today] = useState(() => dayjs().format('YYYY-MM-DD'));
  return today;
}
