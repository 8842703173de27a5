import type { ResourceType } from '@lintel/core/contract/resources';
import { localDateSchema } from '@lintel/core/contract/schemas';
import { getLastStartDate } from '@lintel/core/rules/booking-rules';
import { getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { useBuilding } from '../stores/building';
import { parseTypeParameter } from '../utils/resource-filters';
import { useNow } from './useNow';

export interface BoardParams {
  date?: string;
  type?: string;
  floor?: string;
}

/** What the board shows. It is kept in the URL. */
export interface BoardView {
  date: LocalDate;
  today: LocalDate;
  type: ResourceType;
  floor: string | undefined;
  /** Undefined if past days can be shown. */
  firstDate: LocalDate | undefined;
  lastDate: LocalDate;
  update(changes: BoardParams): void;
}

interface BoardViewOptions {
  params: BoardParams | undefined;
  onChange(changes: BoardParams): void;
  showsPastDays?: boolean;
}

export function useBoardView({ params, onChange, showsPastDays }: BoardViewOptions): BoardView {
  const { timezone } = useBuilding();
  const now = useNow();
  const today = getLocalDate(now, timezone);
  const firstDate = showsPastDays ? undefined : today;
  const lastDate = getLastStartDate(now, timezone);

  let date = localDateSchema.safeParse(params?.date).data ?? today;
  if (firstDate && date < firstDate) date = firstDate;
  if (date > lastDate) date = lastDate;
  const type = parseTypeParameter(params?.type);
  return { date, today, type, floor: params?.floor, firstDate, lastDate, update: onChange };
}
