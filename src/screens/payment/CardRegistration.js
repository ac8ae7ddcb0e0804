// Registers a card on the gateway's hosted form. It fills a Screen that does not scroll.
import { useNavigation } from '@react-navigation/native';
import { ErrorCode, MAX_PAYMENT_METHODS } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, FormSkeleton, QueryState } from '@/components';
import { useAdapters } from '@/context/AdaptersContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFormat } from '@/hooks/useFormat';
import { useCardRegistration } from '@/hooks/usePaymentMethods';
import { showToast } from '@/services/toast';
import { spacing } from '@/theme';

export function CardRegistration({ onRegistered }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const { formatError } = useFormat();
  const { CardForm } = useAdapters();
  const bottomInset = useBottomInset();
  const [hasFormFailed, setHasFormFailed] = useState(false);
  const { formQuery, handleFormMessage, restartRegistration, isPending, error } =
    useCardRegistration(() => {
      showToast(t('card.registered'));
      onRegistered?.();
    });

  function retryRegistration() {
    setHasFormFailed(false);
    restartRegistration();
  }

  if (formQuery.error?.code === ErrorCode.LIMIT_EXCEEDED) {
    return (
      <EmptyState
        icon="card-outline"
        title={t('card.limitTitle', { max: MAX_PAYMENT_METHODS })}
        message={t('card.limitMessage')}
        action={{ label: t('card.manage'), onPress: () => navigation.popTo('PaymentMethods') }}
      />
    );
  }
  if (error || hasFormFailed) {
    return (
      <EmptyState
        icon="card-outline"
        tone="error"
        title={t('card.failed')}
        message={error ? formatError(error) : t('card.formFailed')}
        action={{ label: t('common:retry'), onPress: retryRegistration }}
      />
    );
  }

  const skeleton = <FormSkeleton style={styles.skeleton} />;
  if (isPending) return skeleton;
  return (
    <QueryState query={formQuery} skeleton={skeleton}>
      {({ formUrl }) => (
        <View style={[styles.form, { paddingBottom: bottomInset }]}>
          <CardForm
            url={formUrl}
            title={t('card.formTitle')}
            onMessage={handleFormMessage}
            onError={() => setHasFormFailed(true)}
          />
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  skeleton: { paddingHorizontal: spacing.gutter },
});
