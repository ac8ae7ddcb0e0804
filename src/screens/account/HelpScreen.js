// Ways to reach the seller, and answers to common questions.
import { APP_DISCOUNT_PERCENT, POINTS_ACCRUAL_PERCENT } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, GroupLabel, Icon, ListRow, Screen } from '@/components';
import { useAdapters } from '@/context/AdaptersContext';
import { openExternalUrl } from '@/services/externalLinks';
import { MAX_BAR_TEXT_SCALE, spacing } from '@/theme';

const TOPICS = ['livePrice', 'savings', 'pin', 'pendingPayment', 'cancel', 'returns', 'code'];

const RATES = { discountPercent: APP_DISCOUNT_PERCENT, pointsPercent: POINTS_ACCRUAL_PERCENT };

function Question({ topic }) {
  const { t } = useTranslation('account', { keyPrefix: `help.${topic}` });
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={t('question')}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText color="textSecondary" style={styles.answer}>
          {t('answer', RATES)}
        </AppText>
      )}
    </>
  );
}

export function HelpScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'help' });
  const { supportPhone, supportEmail } = useAdapters().config.seller;
  return (
    <Screen title={t('title')}>
      <Card isList>
        <ListRow
          icon="call-outline"
          title={t('call')}
          subtitle={supportPhone}
          onPress={() => openExternalUrl(`tel:${supportPhone.replace(/[^+\d]/g, '')}`)}
        />
        <ListRow
          icon="mail-outline"
          title={t('email')}
          subtitle={supportEmail}
          maxScale={MAX_BAR_TEXT_SCALE}
          onPress={() => openExternalUrl(`mailto:${supportEmail}`)}
        />
      </Card>
      <GroupLabel title={t('questions')} />
      <Card isList>
        {TOPICS.map((topic) => (
          <Question key={topic} topic={topic} />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ answer: { paddingBottom: spacing.md } });
