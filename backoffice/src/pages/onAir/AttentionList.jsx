// The queues that wait for an operator, each linked to its page.
import { Badge, NavLink, Stack, ThemeIcon } from '@mantine/core';
import { formatNumber, getDayKey } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import {
  IoCalendarOutline,
  IoChatbubblesOutline,
  IoCubeOutline,
  IoHourglassOutline,
  IoReturnDownBackOutline,
} from 'react-icons/io5';
import { Link } from 'react-router';
import { Section } from '../../components/index.js';
import { useCountQuery } from '../../hooks/useSourceQuery.js';
import {
  getStuckPaymentsSource,
  OPEN_INQUIRIES_SOURCE,
  OPEN_REFUNDS_SOURCE,
  ORDERS_TO_SHIP_SOURCE,
} from '../../services/queues.js';

function QueueLink({ name, icon: Icon, tone, path, count }) {
  const { t } = useTranslation('onAir');
  const color = count > 0 ? tone : 'neutral';
  return (
    <NavLink
      component={Link}
      to={path}
      label={t(`attention.${name}`)}
      fw={600}
      px={8}
      bdrs="md"
      leftSection={
        <ThemeIcon variant="light" color={color} size={34} radius={10}>
          <Icon size={18} aria-hidden />
        </ThemeIcon>
      }
      rightSection={<Badge color={color}>{count === undefined ? '–' : formatNumber(count)}</Badge>}
    />
  );
}

function CountedQueueLink({ source, ...linkProps }) {
  return <QueueLink count={useCountQuery(source).data} {...linkProps} />;
}

export function AttentionList({ gaps, now }) {
  const { t } = useTranslation('onAir');
  const firstGapDayKey = getDayKey(gaps[0]?.startAt ?? now);
  return (
    <Section title={t('attention.title')}>
      <Stack gap={0} mx={-8}>
        <CountedQueueLink
          name="toShip"
          icon={IoCubeOutline}
          tone="primary"
          path="/orders"
          source={ORDERS_TO_SHIP_SOURCE}
        />
        <CountedQueueLink
          name="inquiries"
          icon={IoChatbubblesOutline}
          tone="primary"
          path="/inquiries"
          source={OPEN_INQUIRIES_SOURCE}
        />
        <CountedQueueLink
          name="payments"
          icon={IoHourglassOutline}
          tone="error"
          path="/orders?filter=pending"
          source={getStuckPaymentsSource(now)}
        />
        <CountedQueueLink
          name="refunds"
          icon={IoReturnDownBackOutline}
          tone="error"
          path="/orders?filter=refunding"
          source={OPEN_REFUNDS_SOURCE}
        />
        <QueueLink
          name="gaps"
          icon={IoCalendarOutline}
          tone="warning"
          path={`/schedule?day=${firstGapDayKey}`}
          count={gaps.length}
        />
      </Stack>
    </Section>
  );
}
