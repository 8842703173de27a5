import { addLocalDays } from '@lintel/core/rules/building-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardView } from '../../hooks/useBoardView';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';

function DaySheet({ view, onClose }: { view: BoardView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(view.date);

  function showDate(): void {
    onClose();
    view.update({ date });
  }

  return (
    <Sheet title={t('board.pickDay')} onClose={onClose}>
      <DateField
        label={t('bookings.book.date')}
        value={date}
        minDate={view.firstDate}
        onChange={setDate}
      />
      <Button label={t('board.showDay')} onPress={showDate} />
    </Sheet>
  );
}

export function DayStepper({ view }: { view: BoardView }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { date, update } = view;
  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        label={t('board.previousDay')}
        disabled={date === view.firstDate}
        onPress={() => update({ date: addLocalDays(date, -1) })}
      />
      <Button
        variant="outline"
        isSmall
        fills
        label={t('time.today')}
        onPress={() => update({ date: undefined })}
      />
      <IconButton
        icon="chevron-forward"
        label={t('board.nextDay')}
        disabled={date === view.lastDate}
        onPress={() => update({ date: addLocalDays(date, 1) })}
      />
      <IconButton
        icon="calendar-outline"
        label={t('board.pickDay')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <DaySheet view={view} onClose={() => setIsPicking(false)} />}
    </Row>
  );
}
