// Instant discounts and interest-free instalments, by issuer.
import { APP_DISCOUNT_PERCENT } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListRow, PagedList, Screen } from '@/components';
import { useCardBenefits } from '@/hooks/useCardBenefits';
import { openTab } from '@/navigation/navigationRef';
import { IssuerBenefits } from './IssuerBenefits';

export function CardBenefitsScreen({ navigation }) {
  const { t } = useTranslation('coupons');
  const query = useCardBenefits();
  const listHeader = (
    <Card isList>
      <ListRow
        icon="wallet-outline"
        title={t('cards.manage')}
        subtitle={t('cards.introduction', { percent: APP_DISCOUNT_PERCENT })}
        onPress={() => navigation.navigate('PaymentMethods')}
      />
    </Card>
  );
  return (
    <Screen title={t('cards.title')} isScrollable={false}>
      <PagedList
        query={query}
        keyExtractor={(group) => group.issuer}
        renderItem={({ item }) => <IssuerBenefits {...item} />}
        ListHeaderComponent={listHeader}
        emptyState={
          <EmptyState
            icon="card-outline"
            title={t('cards.emptyTitle')}
            message={t('cards.emptyMessage', { percent: APP_DISCOUNT_PERCENT })}
            action={{ label: t('common:seeSchedule'), onPress: () => openTab('Schedule') }}
          />
        }
      />
    </Screen>
  );
}
