import { formatClockTime, getSlotState } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../appModules.js';
import { useSlotDrag } from './useSlotDrag.js';
import { formatClockPeriod, getBlockStyle } from './week.js';
import classes from './WeekBoard.module.css';

/** The part of `slot` that falls on `day`. A drop opens the editor, so nothing saves by accident. */
export function SlotCard({ slot, product, sales, day, now, onEdit }) {
  const { t } = useTranslation('schedule');
  const { formatWon, localizeField } = useFormat();
  const drag = useSlotDrag(slot, (period) => onEdit({ ...slot, ...period }));
  const state = getSlotState(slot, now);

  function formatDetail() {
    if (drag.isDragging) return formatClockPeriod(drag.period);
    if (state === 'live') return t('common:onAir');
    if (state === 'upcoming') return formatWon(slot.livePrice ?? product.basePrice);
    return sales ? t('sold', { quantity: sales.quantity }) : formatClockTime(slot.startAt);
  }

  const name = localizeField(product, 'name');
  const companionSuffix = slot.companions.length > 0 ? ` +${slot.companions.length}` : '';
  const label = `${formatClockPeriod(slot)} ${name}${companionSuffix}, ${formatDetail()}`;
  return (
    <div
      className={classes.block}
      data-dragging={drag.isDragging}
      style={{ ...getBlockStyle(drag.period, day), left: `${drag.dayOffset * 100}%` }}
    >
      <button
        type="button"
        className={classes.slot}
        data-state={state}
        aria-label={label}
        title={label}
        {...drag.handlers}
      >
        <img src={product.images[0]} alt="" loading="lazy" draggable={false} />
        <span className={classes.text}>
          <span className={classes.name}>{name}</span>
          <span className={classes.detail}>{formatDetail()}</span>
        </span>
        {companionSuffix && <span className={classes.companionCount}>{companionSuffix}</span>}
        {slot.endAt <= day.endAt && <span className={classes.resizeHandle} data-resize-handle />}
      </button>
    </div>
  );
}
