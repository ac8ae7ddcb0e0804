import { useNavigation } from '@react-navigation/native';
import { getSlotState } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { radius, sizes, spacing } from '@/theme';
import { SquareButton } from './SquareButton';

/** Opens the stream of a live slot or the replay of a past one, where the slot has a video. */
export function WatchButton({ slot, isOnImage, ...buttonProps }) {
  const { t } = useTranslation('schedule');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const slotState = getSlotState(slot, useSchedule().slotTime);
  if (!slot.videoUrl || slotState === 'upcoming') return null;

  const label = t(slotState === 'live' ? 'watch.live' : 'watch.replay');
  const openVideo = () => navigation.navigate('Watch', { slotId: slot.id });
  if (!isOnImage) return <SquareButton icon="play" label={label} onPress={openVideo} />;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors.imageScrim }]}
      onPress={openVideo}
      {...buttonProps}
    >
      <Icon name="play" size={16} color="onImage" />
      <AppText variant="captionStrong" color="onImage">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.round,
  },
});
