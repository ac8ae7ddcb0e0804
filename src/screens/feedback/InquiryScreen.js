// One inquiry, opened after sending it and from the inbox.
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryState, Screen } from '@/components';
import { useInquiry } from '@/hooks/useFeedback';
import { InquiryCard } from './InquiryCard';

export function InquiryScreen({ navigation, route }) {
  const { t } = useTranslation('feedback');
  const query = useInquiry(route.params.inquiryId);

  function openFollowUpForm({ productId, orderId }) {
    navigation.replace('WriteInquiry', { productId, orderId: orderId ?? undefined });
  }

  function renderInquiry(inquiry) {
    if (!inquiry) return <Notice tone="warning" message={t('errors:NOT_FOUND')} />;
    return (
      <>
        <InquiryCard inquiry={inquiry} hasProductLink />
        {inquiry.status === 'open' ? (
          <Notice message={t('inquiry.waitingMessage')} />
        ) : (
          <Button
            variant="tinted"
            label={t('inquiry.askAgain')}
            onPress={() => openFollowUpForm(inquiry)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('inquiry.ownTitle')}
      footer={<Button label={t('done')} onPress={navigation.goBack} />}
    >
      <QueryState query={query}>{renderInquiry}</QueryState>
    </Screen>
  );
}
