// Reads and writes reviews and inquiries.
import { useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import {
  getInquirySource,
  getOrderReviewsSource,
  getOwnInquiriesSource,
  getOwnReviewsSource,
  getPublicReviewsSource,
  refreshReviewQueries,
} from '@/services/feedback';
import { useLivePagedQuery } from './useLivePagedQuery';
import { useFetchedQuery, useLiveQuery, usePagedQuery } from './useSourceQuery';

export function useProductReviews(productId, filter) {
  return usePagedQuery(getPublicReviewsSource({ productId, ...filter }));
}

export function useOwnReviews() {
  return usePagedQuery(getOwnReviewsSource(useSession().userId));
}

export function useOrderReviews(orderId) {
  return useFetchedQuery(getOrderReviewsSource(useSession().userId, orderId));
}

/** Live, so that an answer appears when it is written. */
export function useOwnInquiries(filter) {
  return useLivePagedQuery(getOwnInquiriesSource({ userId: useSession().userId, ...filter }));
}

export function useInquiry(inquiryId) {
  return useLiveQuery(getInquirySource(inquiryId));
}

export function useFeedbackActions() {
  const { backend } = useAdapters();
  const queryClient = useQueryClient();

  async function callAndRefresh(name, request) {
    try {
      await backend.callFunction(name, request);
    } catch (error) {
      // A call that timed out may have taken effect. The error does not wait for this refresh.
      refreshReviewQueries(queryClient);
      throw error;
    }
    await refreshReviewQueries(queryClient);
  }

  return {
    createReview: (request) => callAndRefresh('createReview', request),
    deleteReview: (reviewId) => callAndRefresh('deleteReview', { reviewId }),
    createInquiry: (request) => backend.callFunction('createInquiry', request),
  };
}
