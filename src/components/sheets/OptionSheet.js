import { View } from 'react-native';
import { ChoiceRow } from '../inputs/ChoiceRow';
import { Sheet } from './Sheet';

/** Choosing one of `options` (`{ value, title, subtitle?, disabled? }`) closes the sheet. */
export function OptionSheet({ title, options, value, onChange, onClose, children }) {
  function selectValue(nextValue) {
    onClose();
    onChange(nextValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ChoiceRow
            key={String(optionValue)}
            isSelected={optionValue === value}
            onPress={() => selectValue(optionValue)}
            {...rowProps}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
