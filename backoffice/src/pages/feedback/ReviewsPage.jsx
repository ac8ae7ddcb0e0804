// Every review, newest first, for moderation.
import { Badge, Group, Stack, Text } from '@mantine/core';
import { RATINGS } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoStar, IoStarOutline } from 'react-icons/io5';
import { useFormat } from '../../appModules.js';
import {
  EmptyState,
  FilterPills,
  Page,
  PagedTable,
  ProductLabel,
  Section,
} from '../../components/index.js';
import { usePagedQuery } from '../../hooks/useSourceQuery.js';
import classes from './feedback.module.css';
import { PostMedia } from './PostMedia.jsx';
import { VisibilityButton } from './VisibilityButton.jsx';

const FILTERS = { all: [], low: [['rating', 'in', [1, 2]]], hidden: [['isHidden', '==', true]] };

function Stars({ rating }) {
  const { t } = useTranslation('feedback');
  return (
    <Group role="img" aria-label={t('reviews.stars', { rating })} gap={2} c="var(--sc-rating)">
      {RATINGS.map((position) =>
        position <= rating ? (
          <IoStar key={position} aria-hidden />
        ) : (
          <IoStarOutline key={position} aria-hidden />
        ),
      )}
    </Group>
  );
}

function ReviewCell({ review }) {
  const { t } = useTranslation('feedback');
  const { formatDate } = useFormat();
  return (
    <Stack gap={4} py={4}>
      <Group gap={8}>
        <Stars rating={review.rating} />
        <Text size="xs" c="dimmed">
          {`${review.authorName} · ${formatDate(review.createdAt, 'dateTime')}`}
        </Text>
        {review.isHidden && <Badge color="warning">{t('reviews.filters.hidden')}</Badge>}
      </Group>
      <Text size="sm" className={classes.postText}>
        {review.text}
      </Text>
      <PostMedia mediaUrls={review.mediaUrls} isPrivate={review.isHidden} size={56} />
    </Stack>
  );
}

export function ReviewsPage() {
  const { t } = useTranslation('feedback');
  const { localizeField } = useFormat();
  const [filter, setFilter] = useState('all');
  const query = usePagedQuery({
    collection: 'reviewRecords',
    where: FILTERS[filter],
    orderBy: [['createdAt', 'desc']],
  });

  const columns = [
    {
      header: t('product'),
      width: '26%',
      renderCell: ({ product, option }) => (
        <ProductLabel product={product} detail={option && localizeField(option, 'label')} />
      ),
    },
    { header: t('reviews.review'), renderCell: (review) => <ReviewCell review={review} /> },
    {
      header: t('shell:actions'),
      align: 'right',
      width: 120,
      renderCell: (review) => <VisibilityButton review={review} />,
    },
  ];
  const filterOptions = Object.keys(FILTERS).map((value) => ({
    value,
    label: t(`reviews.filters.${value}`),
  }));
  const emptyState = (
    <EmptyState
      icon={IoStarOutline}
      title={t('reviews.emptyTitle', { context: filter })}
      message={t(`reviews.emptyMessages.${filter}`)}
    />
  );

  return (
    <Page title={t('shell:pages.reviews')} subtitle={t('reviews.subtitle')}>
      <Section>
        <FilterPills
          label={t('reviews.filterLabel')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
        <PagedTable
          label={t('shell:pages.reviews')}
          query={query}
          columns={columns}
          emptyState={emptyState}
        />
      </Section>
    </Page>
  );
}
