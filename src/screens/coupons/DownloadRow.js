import { ErrorCode } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionRow, Badge, Button, ErrorNotice } from '@/components';
import { useCouponDownload } from '@/hooks/useCoupons';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePromotionText } from '@/hooks/usePromotionText';
import { sizes } from '@/theme';

function DownloadResult(badgeProps) {
  return (
    <View aria-live="polite" style={styles.result}>
      <Badge {...badgeProps} />
    </View>
  );
}

/**
 * `children` beside the Download button of `offer`. The button stays until the server refuses,
 * because the remaining count is not live and an operator can raise it.
 */
export function DownloadRow({ offer, children }) {
  const { t } = useTranslation('coupons');
  const { formatCouponValue } = usePromotionText();
  const isOnline = useIsOnline();
  const { run, isPending, error } = useCouponDownload(offer.id);

  if (offer.isOwned) {
    const result = <DownloadResult tone="success" icon="checkmark" label={t('downloaded')} />;
    return <ActionRow action={result}>{children}</ActionRow>;
  }
  if (error?.code === ErrorCode.ALL_CLAIMED) {
    const result = <DownloadResult tone="warning" label={t('errors:ALL_CLAIMED')} />;
    return <ActionRow action={result}>{children}</ActionRow>;
  }
  const button = (
    <Button
      variant="tinted"
      isCompact
      label={t('download')}
      accessibilityHint={formatCouponValue(offer)}
      isLoading={isPending}
      disabled={!isOnline}
      style={styles.button}
      onPress={run}
    />
  );
  return (
    <>
      <ActionRow action={button}>{children}</ActionRow>
      <ErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 10 },
  result: { minHeight: sizes.touchTarget, alignItems: 'flex-start', justifyContent: 'center' },
});
