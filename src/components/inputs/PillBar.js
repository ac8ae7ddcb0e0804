import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MAX_BAR_TEXT_SCALE, spacing } from '@/theme';
import { Pill } from '../buttons/Pill';

/**
 * A full-width row of filters that scrolls the selected one to its centre. `options` is
 * `[{ value, label }]`. With nothing to choose between, it renders nothing.
 */
export function PillBar({ label, options, value, onChange }) {
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [centersByValue, setCentersByValue] = useState({});
  const selectedCenter = centersByValue[value];

  useEffect(() => {
    if (!selectedCenter) return;
    const x = Math.max(0, selectedCenter - width / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedCenter, width]);

  function recordCenter(optionValue, layout) {
    setCentersByValue((previous) => ({ ...previous, [optionValue]: layout.x + layout.width / 2 }));
  }

  if (options.length < 2) return null;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          label={option.label}
          maxScale={MAX_BAR_TEXT_SCALE}
          isSelected={option.value === value}
          onLayout={({ nativeEvent }) => recordCenter(option.value, nativeEvent.layout)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
