// The Inquiries tab of a product: the shopper's own, since inquiries are private.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useOwnInquiries } from '@/hooks/useFeedback';
import { InlinePagedList } from './InlinePagedList';
import { InquiryCard } from './InquiryCard';

function OwnInquiries({ productId }) {
  return (
    <InlinePagedList
      query={useOwnInquiries({ productId })}
      renderItem={(inquiry) => <InquiryCard key={inquiry.id} inquiry={inquiry} />}
    />
  );
}

export function ProductInquiries({ productId }) {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation();
  const { userId } = useSession();
  const action = userId
    ? {
        label: t('inquiry.formTitle'),
        onPress: () => navigation.navigate('WriteInquiry', { productId }),
      }
    : { label: t('inquiry.signIn'), onPress: () => navigation.navigate('SignIn') };
  return (
    <>
      <Card>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('inquiry.prompt')}
          subtitle={t('inquiry.privacy')}
        />
        <Button variant="tinted" {...action} />
      </Card>
      {userId && <OwnInquiries key={productId} productId={productId} />}
    </>
  );
}
