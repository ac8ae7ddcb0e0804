import { inquiryFormSchema } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ItemRow, QueryState, Screen } from '@/components';
import { useProduct } from '@/hooks/useCatalogue';
import { useFeedbackActions } from '@/hooks/useFeedback';
import { openTab } from '@/navigation/navigationRef';
import { showToast } from '@/services/toast';
import { PostForm } from './PostForm';

const EMPTY_VALUES = { text: '' };

export function WriteInquiryScreen({ navigation, route }) {
  const { productId, orderId = null } = route.params;
  const { t } = useTranslation('feedback');
  const { createInquiry } = useFeedbackActions();
  const productQuery = useProduct(productId);

  async function sendInquiry(post) {
    const { inquiryId } = await createInquiry({ ...post, productId, orderId });
    showToast(t('inquiry.posted'));
    if (navigation.isFocused()) navigation.replace('Inquiry', { inquiryId });
  }

  if (!productQuery.data) {
    return (
      <Screen title={t('inquiry.formTitle')}>
        <QueryState query={productQuery}>
          {() => (
            <EmptyState
              icon="search-outline"
              title={t('product:notFound')}
              action={{
                label: t('browseProducts'),
                onPress: () => openTab('Shop'),
              }}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  return (
    <PostForm
      kind="inquiry"
      subjectIds={[productId, orderId]}
      schema={inquiryFormSchema}
      emptyValues={EMPTY_VALUES}
      sendPost={sendInquiry}
      renderSubject={() => (
        <Card>
          <ItemRow
            product={productQuery.data}
            details={[orderId && t('inquiry.aboutOrder')]}
            imageSize={56}
          />
        </Card>
      )}
    />
  );
}
