// The one-time steps before a first payment.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ProductImage, Row, Screen, StepProgress } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { spacing } from '@/theme';
import { ProfileForm } from '../account/ProfileForm';
import { AddressForm } from '../addresses/AddressForm';
import { CardRegistration } from '../payment/CardRegistration';
import { PinForm } from '../payment/PinForm';

const STEPS = ['profile', 'address', 'card', 'pin'];

export function findMissingStep(user, { recipient, quote }) {
  if (!user.name || !user.phone) return 'profile';
  if (!recipient) return 'address';
  if (!quote.paymentMethod) return 'card';
  if (!user.pinStatus) return 'pin';
  return null;
}

export function SetupStep({ step, lines }) {
  const { t } = useTranslation('checkout');
  const isCardStep = step === 'card';
  // Under large text the hint would push the form off the screen.
  const isHintHidden = useIsStackedLayout();
  return (
    <Screen key={step} title={t(`setup.title.${step}`)} isScrollable={!isCardStep}>
      <View style={[styles.summary, isCardStep && styles.gutter]}>
        <StepProgress
          labels={STEPS.map((name) => t(`setup.step.${name}`))}
          currentIndex={STEPS.indexOf(step)}
        />
        {!isHintHidden && (
          <Row>
            <ProductImage uri={lines[0].product.images[0]} size={40} />
            <AppText variant="caption" color="textSecondary" isFlexible>
              {t('setup.hint')}
            </AppText>
          </Row>
        )}
      </View>
      {step === 'profile' && <ProfileForm submitLabel={t('common:continue')} />}
      {step === 'address' && <AddressForm submitLabel={t('common:continue')} />}
      {isCardStep && <CardRegistration />}
      {step === 'pin' && <PinForm />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: spacing.xs },
  gutter: { paddingHorizontal: spacing.gutter },
});
