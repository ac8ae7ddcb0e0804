import { SECOND_MS } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClockValue } from '@/context/ClockContext';
import { useFormat } from '@/hooks/useFormat';
import { AppText } from './AppText';

/** The time until `endAt`, placed in the translation `textKey` as `duration`. */
export function Countdown({ endAt, textKey = 'time.left', ...textProps }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const secondsLeft = useClockValue((now) => Math.max(0, Math.ceil((endAt - now) / SECOND_MS)));
  return (
    <AppText style={styles.digits} {...textProps}>
      {t(textKey, { duration: formatDuration(secondsLeft * SECOND_MS) })}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
