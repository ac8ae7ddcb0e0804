// One page of coupons, card discounts or instalment offers, with their period and state.
import { Badge, Button, Group } from '@mantine/core';
import { SECOND_MS } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../appModules.js';
import {
  CaptionedText,
  ConfirmDialog,
  EditButton,
  EmptyState,
  PagedTable,
} from '../../components/index.js';
import { useOperatorAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useServerStatus.js';
import { usePagedQuery } from '../../hooks/useSourceQuery.js';

const STATE_TONES = {
  active: 'success',
  upcoming: 'primary',
  allClaimed: 'warning',
  ended: 'neutral',
};

function getPromotionState({ validFrom = 0, validTo, issuedCount, totalQuantity }, now) {
  if (now >= validTo) return 'ended';
  if (now < validFrom) return 'upcoming';
  return totalQuantity && issuedCount >= totalQuantity ? 'allClaimed' : 'active';
}

function EndDialog({ collection, promotion, name, onClose }) {
  const { t } = useTranslation('promotions');
  const action = useOperatorAction('endPromotion', {
    successMessage: t('end.done'),
    onSuccess: onClose,
    isErrorInline: true,
  });
  return (
    <ConfirmDialog
      title={t('end.title', { name })}
      message={t(`${collection}.endMessage`)}
      confirmLabel={t('end.label')}
      action={action}
      onConfirm={() => action.run({ collection, id: promotion.id })}
      onClose={onClose}
    />
  );
}

/** The discount as `children`, above the minimum spend that it needs. */
export function DiscountCell({ minSpend, children }) {
  const { t } = useTranslation('promotions');
  const { formatWon } = useFormat();
  const caption = minSpend > 0 ? t('fromSpend', { amount: formatWon(minSpend) }) : t('anySpend');
  return <CaptionedText caption={caption}>{children}</CaptionedText>;
}

/** `columns` follow the name, which is a coupon's title or a benefit's issuer. */
export function PromotionTable({ collection, icon, columns, onEdit }) {
  const { t } = useTranslation('promotions');
  const { formatDate, formatIssuer, localizeField } = useFormat();
  const now = useNow(SECOND_MS);
  const query = usePagedQuery({ collection, orderBy: [['validTo', 'desc']] });
  const [endingPromotion, setEndingPromotion] = useState(null);
  const isCoupon = collection === 'coupons';
  const formatName = (promotion) =>
    isCoupon ? localizeField(promotion, 'title') : formatIssuer(promotion.issuer);

  function formatPeriod({ validFrom, validTo }) {
    // With no-break spaces, a narrow cell wraps between the two dates.
    const formatDay = (time) => formatDate(time, 'date').replaceAll(' ', '\u00a0');
    const lastDay = formatDay(validTo - 1);
    return validFrom < validTo
      ? `${formatDay(validFrom)} – ${lastDay}`
      : t('until', { day: lastDay });
  }

  function renderState(promotion) {
    const state = getPromotionState(promotion, now);
    return <Badge color={STATE_TONES[state]}>{t(`states.${state}`)}</Badge>;
  }

  function renderActions(promotion) {
    return (
      <Group gap={0} justify="flex-end" wrap="nowrap">
        {now < promotion.validTo && (
          <Button
            variant="subtle"
            color="neutral"
            size="sm"
            px={12}
            onClick={() => setEndingPromotion(promotion)}
          >
            {t('end.label')}
          </Button>
        )}
        <EditButton name={formatName(promotion)} onClick={() => onEdit(promotion)} />
      </Group>
    );
  }

  return (
    <>
      <PagedTable
        label={t(`${collection}.title`)}
        query={query}
        columns={[
          {
            header: t(isCoupon ? 'fields.title' : 'fields.issuer'),
            width: { base: '23%', md: '30%' },
            renderCell: (promotion) => (
              <CaptionedText caption={formatPeriod(promotion)}>
                <b>{formatName(promotion)}</b>
              </CaptionedText>
            ),
          },
          ...columns,
          { header: t('shell:status'), width: '13%', renderCell: renderState },
          { header: t('shell:actions'), align: 'right', width: 150, renderCell: renderActions },
        ]}
        emptyState={
          <EmptyState
            icon={icon}
            title={t(`${collection}.emptyTitle`)}
            message={t(`${collection}.emptyMessage`)}
          />
        }
      />
      {endingPromotion && (
        <EndDialog
          collection={collection}
          promotion={endingPromotion}
          name={formatName(endingPromotion)}
          onClose={() => setEndingPromotion(null)}
        />
      )}
    </>
  );
}
