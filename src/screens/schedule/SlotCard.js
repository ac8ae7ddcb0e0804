import { formatTimeRange, getSlotState } from '@showcart/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { Companions } from './Companions';
import { LiveSlot } from './LiveSlot';
import { SlotRow } from './SlotRow';

/** A show, led by `productId`, with its other products folded underneath. */
export const SlotCard = memo(function SlotCard({
  slot,
  productId,
  isRecommended,
  isHighlighted,
  isExpanded,
  onToggle,
}) {
  const { colors } = useTheme();
  const { localizeField } = useFormat();
  const { productsById, slotTime } = useSchedule();
  const product = productsById.get(productId);
  const isLive = getSlotState(slot, slotTime) === 'live';
  const label = `${formatTimeRange(slot)} ${localizeField(product, 'name')}`;
  const outlineStyle = { borderWidth: 2, borderColor: isLive ? colors.onAir : colors.primary };
  return (
    <Card style={[styles.card, (isLive || isHighlighted) && outlineStyle]}>
      {isLive ? (
        <LiveSlot slot={slot} product={product} label={label} />
      ) : (
        <SlotRow slot={slot} product={product} label={label} isRecommended={isRecommended} />
      )}
      <Companions
        slot={slot}
        productId={productId}
        isExpanded={isExpanded}
        onToggle={() => onToggle(slot.id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 0, padding: 0, overflow: 'hidden' } });
