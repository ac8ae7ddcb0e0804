// My page's grouped rows. Each subtitle summarises what the row opens.
import { useTranslation } from 'react-i18next';
import { Card, GroupLabel } from '@/components';
import { useAddresses } from '@/hooks/useAddresses';
import { useCategories } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useUnreadAnswers } from '@/hooks/useInbox';
import { usePaymentMethods } from '@/hooks/usePaymentMethods';
import { RouteRow } from './RouteRow';

/** Returns "first and 2 more" for `labels`, or undefined while they load. */
function summarizeLabels(t, labels, emptyKey) {
  if (!labels) return undefined;
  if (labels.length === 0) return t(emptyKey);
  const [first, ...others] = labels;
  return others.length === 0 ? first : t('andMore', { first, otherCount: others.length });
}

function moveDefaultFirst(entries, isDefault) {
  return entries && [...entries].sort((first, second) => isDefault(second) - isDefault(first));
}

export function ShopperRows({ user }) {
  const { t } = useTranslation('account', { keyPrefix: 'myPage' });
  const { formatCard, localizeField } = useFormat();
  const cards = moveDefaultFirst(usePaymentMethods().data, (card) => card.isDefault);
  const addresses = moveDefaultFirst(useAddresses().data, ({ id }) => id === user.defaultAddressId);
  const addressLabels = addresses?.map((address) => address.label);
  const categoryNames = useCategories()
    .filter((category) => user.preferredCategories.includes(category.id))
    .map((category) => localizeField(category, 'name'));
  const answerCount = useUnreadAnswers().length;

  return (
    <>
      <GroupLabel title={t('paymentAndDelivery')} />
      <Card isList>
        <RouteRow
          routeName="PaymentMethods"
          icon="card-outline"
          title={t('paymentMethods')}
          subtitle={summarizeLabels(t, cards?.map(formatCard), 'noCard')}
        />
        <RouteRow
          routeName="Addresses"
          icon="location-outline"
          title={t('addresses')}
          subtitle={summarizeLabels(t, addressLabels, 'noAddress')}
        />
      </Card>
      <GroupLabel title={t('forYou')} />
      <Card isList>
        <RouteRow
          routeName="Preferences"
          icon="sparkles-outline"
          title={t('preferences')}
          subtitle={categoryNames.join(', ') || t('noPreferences')}
        />
        <RouteRow
          routeName="NotificationSettings"
          icon="notifications-outline"
          title={t('notificationSettings')}
          subtitle={t(user.notificationSettings.reminders ? 'remindersOn' : 'remindersOff')}
        />
        <RouteRow
          routeName="MyFeedback"
          icon="chatbubble-ellipses-outline"
          title={t('feedback')}
          subtitle={
            answerCount > 0 ? t('newAnswers', { count: answerCount }) : t('feedbackSummary')
          }
        />
      </Card>
    </>
  );
}
