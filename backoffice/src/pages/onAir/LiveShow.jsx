// The show on air, with its sales and the stock left.
import { Badge, Button, Group, Progress, Stack, Text, Title } from '@mantine/core';
import { findSlotOffer, formatNumber, listSlotOffers, SECOND_MS } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTvOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { getProductSource, useFormat } from '../../appModules.js';
import {
  EmptyState,
  ProductLabel,
  QueryState,
  Section,
  Thumbnail,
} from '../../components/index.js';
import { useStockLookup } from '../../hooks/useCatalogue.js';
import { useSlotSales } from '../../hooks/useSchedule.js';
import { useNow } from '../../hooks/useServerStatus.js';
import { useLiveQueries } from '../../hooks/useSourceQuery.js';
import { StockButton, StockDialog } from '../products/StockDialog.jsx';
import { formatClockPeriod } from '../schedule/week.js';

function TimeLeft({ slot }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const now = useNow(SECOND_MS);
  const label = t('time.left', { duration: formatDuration(slot.endAt - now) });
  return (
    <Stack gap={6} mt="auto">
      <Text size="sm" fw={600} c="onAir" style={{ fontVariantNumeric: 'tabular-nums' }}>
        {label}
      </Text>
      <Progress
        color="onAir"
        aria-label={label}
        value={((now - slot.startAt) / (slot.endAt - slot.startAt)) * 100}
      />
    </Stack>
  );
}

function Figure({ label, value, formatValue = formatNumber, children }) {
  return (
    <Group
      role="group"
      aria-label={label}
      justify="space-between"
      flex="auto"
      gap={0}
      px={16}
      py={12}
      bg="var(--sc-background)"
      bdrs="md"
    >
      <div>
        <Text size="xs" c="dimmed">
          {label}
        </Text>
        <Text fz={24} fw={800}>
          {value === undefined ? '–' : formatValue(value)}
        </Text>
      </div>
      {children}
    </Group>
  );
}

function ShowDetails({ slot, products, now }) {
  const { t } = useTranslation('onAir');
  const { formatWon, localizeField } = useFormat();
  const [stockProduct, setStockProduct] = useState(null);
  const getStock = useStockLookup(products.map(({ id }) => id));
  const sales = useSlotSales([slot], now).data?.[slot.id];
  const [featuredProduct, ...companions] = products;
  const formatPrice = ({ id, basePrice }) =>
    formatWon(findSlotOffer(slot, id).livePrice ?? basePrice);
  return (
    <>
      <Group align="stretch" gap={20}>
        <Thumbnail url={featuredProduct.images[0]} size={188} w={250} radius="md" />
        <Stack gap={6} flex="1 1 240px">
          <Group gap={8}>
            <Badge bg="var(--sc-on-air-badge)" c="var(--sc-on-image)">
              {t('common:onAir')}
            </Badge>
            <Text size="sm" c="dimmed">
              {formatClockPeriod(slot)}
            </Text>
          </Group>
          <Title order={2} fz={22}>
            {localizeField(featuredProduct, 'name')}
          </Title>
          <Group gap={8} align="baseline">
            <Text fz={28} fw={800}>
              {formatPrice(featuredProduct)}
            </Text>
            {slot.livePrice !== null && slot.livePrice < featuredProduct.basePrice && (
              <Text c="dimmed" td="line-through">
                {formatWon(featuredProduct.basePrice)}
              </Text>
            )}
          </Group>
          <TimeLeft slot={slot} />
        </Stack>
      </Group>
      <Group gap={12} mt={4}>
        <Figure label={t('live.quantity')} value={sales?.quantity} />
        <Figure label={t('live.amount')} value={sales?.amount} formatValue={formatWon} />
        <Figure label={t('live.stock')} value={getStock(featuredProduct)}>
          <Button
            variant="subtle"
            size="sm"
            px={10}
            onClick={() => setStockProduct(featuredProduct)}
          >
            {t('live.adjust')}
          </Button>
        </Figure>
      </Group>
      {companions.map((product) => (
        <Group key={product.id} justify="space-between" wrap="nowrap">
          <ProductLabel
            product={product}
            detail={`${t('live.companion')} · ${formatPrice(product)}`}
          />
          <StockButton
            product={product}
            count={getStock(product)}
            onClick={() => setStockProduct(product)}
          />
        </Group>
      ))}
      {stockProduct && <StockDialog product={stockProduct} onClose={() => setStockProduct(null)} />}
    </>
  );
}

export function LiveShow({ slot, now }) {
  const query = useLiveQueries(
    listSlotOffers(slot).map((offer) => getProductSource(offer.productId)),
  );
  return (
    <Section>
      <QueryState query={query}>
        {(products) => <ShowDetails slot={slot} products={products} now={now} />}
      </QueryState>
    </Section>
  );
}

export function NoLiveShow() {
  const { t } = useTranslation('onAir');
  return (
    <Section>
      <EmptyState icon={IoTvOutline} title={t('offAir.title')} message={t('offAir.message')}>
        <Button component={Link} to="/schedule">
          {t('common:seeSchedule')}
        </Button>
      </EmptyState>
    </Section>
  );
}
