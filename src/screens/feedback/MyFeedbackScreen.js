// "My reviews and inquiries". The `tab` parameter selects the list.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, PagedList, Screen, TabBar } from '@/components';
import { useOwnInquiries, useOwnReviews } from '@/hooks/useFeedback';
import { openTab } from '@/navigation/navigationRef';
import { spacing } from '@/theme';
import { InquiryCard } from './InquiryCard';
import { OwnReviewCard } from './OwnReviewCard';

const TABS = ['reviews', 'inquiries'];

function ReviewList() {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation();
  return (
    <PagedList
      query={useOwnReviews()}
      renderItem={({ item }) => <OwnReviewCard review={item} />}
      emptyState={
        <EmptyState
          icon="star-outline"
          title={t('review.emptyTitle')}
          message={t('mine.noReviews')}
          action={{ label: t('viewOrders'), onPress: () => navigation.navigate('Orders') }}
        />
      }
    />
  );
}

function InquiryList() {
  const { t } = useTranslation('feedback');
  return (
    <PagedList
      query={useOwnInquiries()}
      renderItem={({ item }) => <InquiryCard inquiry={item} hasProductLink />}
      emptyState={
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('inquiry.emptyTitle')}
          message={t('mine.noInquiries')}
          action={{
            label: t('browseProducts'),
            onPress: () => openTab('Shop'),
          }}
        />
      }
    />
  );
}

export function MyFeedbackScreen({ navigation, route }) {
  const { t } = useTranslation('feedback');
  const tab = TABS.includes(route.params?.tab) ? route.params.tab : 'reviews';
  return (
    <Screen title={t('mine.title')} isScrollable={false}>
      <TabBar
        style={styles.tabs}
        options={TABS.map((value) => ({ value, label: t(`mine.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      {tab === 'reviews' ? <ReviewList /> : <InquiryList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
