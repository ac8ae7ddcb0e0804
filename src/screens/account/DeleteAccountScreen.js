// The consequences of deleting the account, then the confirmation.
import { PURGE_DELAY_DAYS } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, ListRow, Notice, Screen } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOrders } from '@/hooks/useOrders';
import { ScreenIntro } from '../auth/ScreenIntro';
import { DeletionProofSheet } from './DeletionProofSheet';

const CONSEQUENCE_ICONS = {
  benefits: 'sparkles-outline',
  cards: 'card-outline',
  personalData: 'person-outline',
  orders: 'receipt-outline',
};

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { pointsBalance } = useSession().user;
  const isOnline = useIsOnline();
  const hasActiveOrders = useOrders('active').data?.length > 0;
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [isProofOpen, setIsProofOpen] = useState(false);
  const textValues = { points: pointsBalance, days: PURGE_DELAY_DAYS };

  return (
    <Screen title={t('title')}>
      {hasActiveOrders && (
        <Notice
          tone="warning"
          message={t('activeOrders')}
          action={{ label: t('viewOrders'), onPress: () => navigation.navigate('Orders') }}
        />
      )}
      <ScreenIntro icon="warning" tone="error" title={t('question')} message={t('warning')} />
      <Card isList>
        {Object.entries(CONSEQUENCE_ICONS).map(([consequence, icon]) => (
          <ListRow
            key={consequence}
            icon={icon}
            title={t(`${consequence}.title`, textValues)}
            subtitle={t(`${consequence}.detail`, textValues)}
          />
        ))}
      </Card>
      {!hasActiveOrders && (
        <Card isList>
          <ListRow
            role="checkbox"
            aria-checked={isAcknowledged}
            title={t('acknowledge')}
            trailing={
              <Icon
                name={isAcknowledged ? 'checkbox' : 'square-outline'}
                size={28}
                color={isAcknowledged ? 'error' : 'controlBorder'}
              />
            }
            onPress={() => setIsAcknowledged(!isAcknowledged)}
          />
        </Card>
      )}
      <Button
        variant="danger"
        label={t('confirm')}
        disabled={!isAcknowledged || hasActiveOrders || !isOnline}
        onPress={() => setIsProofOpen(true)}
      />
      {isProofOpen && <DeletionProofSheet onClose={() => setIsProofOpen(false)} />}
    </Screen>
  );
}
