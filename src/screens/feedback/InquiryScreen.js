// One inquiry, opened after sending it and from the inbox.
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, QueryState, Screen } from '@/components';
import { useInquiry } from '@/hooks/useFeedback';
import { isOwnDocumentMissing } from '@/hooks/useSourceQuery';
import { InquiryCard } from './InquiryCard';

export function InquiryScreen({ navigation, route }) {
  const { t } = useTranslation('feedback');
  const query = useInquiry(route.params.inquiryId);

  function openFollowUpForm({ productId, orderId }) {
    navigation.replace('WriteInquiry', { productId, orderId: orderId ?? undefined });
  }

  function renderInquiry(inquiry) {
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

  if (isOwnDocumentMissing(query)) {
    return (
      <Screen title={t('inquiry.ownTitle')}>
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('inquiry.missingTitle')}
          message={t('inquiry.missingMessage')}
          action={{ label: t('common:back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('inquiry.ownTitle')}
      footer={query.data && <Button label={t('done')} onPress={navigation.goBack} />}
    >
      <QueryState query={query}>{renderInquiry}</QueryState>
    </Screen>
  );
}
