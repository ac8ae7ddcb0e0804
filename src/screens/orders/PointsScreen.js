// The points balance, the pending points and the ledger.
import { useNavigation } from '@react-navigation/native';
import { formatNumber, POINTS_ACCRUAL_PERCENT } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  EmptyState,
  GroupLabel,
  ListRow,
  PagedList,
  QueryState,
  Screen,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { usePointsHistory } from '@/hooks/useOrders';
import { openTab } from '@/navigation/navigationRef';
import { spacing } from '@/theme';
import { PointsCard } from './PointsCard';

const CAUSE_ICONS = { earned: 'sparkles', used: 'bag-handle', refunded: 'arrow-undo' };

function LedgerEntry({ entry: { orderId, cause, amount, createdAt } }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const isCredit = amount > 0;
  return (
    <Card isList>
      <ListRow
        icon={CAUSE_ICONS[cause]}
        tone={isCredit ? 'success' : 'primary'}
        title={t(`points.causes.${cause}`)}
        subtitle={formatDate(createdAt, 'dateTime')}
        detail={
          <AppText variant="button" color={isCredit ? 'success' : 'text'}>
            {`${isCredit ? '+' : '−'}${formatNumber(Math.abs(amount))}`}
          </AppText>
        }
        trailing={false}
        onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
      />
    </Card>
  );
}

export function PointsScreen() {
  const { t } = useTranslation('orders');
  const query = usePointsHistory();
  const listHeader = (
    <View style={styles.header}>
      <PointsCard />
      <AppText variant="caption" color="textSecondary">
        {t('points.explanation', { percent: POINTS_ACCRUAL_PERCENT })}
      </AppText>
      {query.data?.length > 0 && <GroupLabel title={t('points.history')} />}
    </View>
  );
  if (!query.data) {
    return (
      <Screen title={t('points.title')}>
        {listHeader}
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <Screen title={t('points.title')} isScrollable={false}>
      <PagedList
        query={query}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => <LedgerEntry entry={item} />}
        emptyState={
          <EmptyState
            icon="sparkles-outline"
            title={t('points.emptyTitle')}
            action={{ label: t('common:seeSchedule'), onPress: () => openTab('Schedule') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
