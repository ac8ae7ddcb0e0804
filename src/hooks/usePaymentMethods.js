// The shopper's cards.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import * as paymentMethodService from '@/services/paymentMethods';
import { useAction } from './useAction';
import { useOwnCollection } from './useOwnCollection';

export function usePaymentMethods() {
  return useOwnCollection('paymentMethods', { orderBy: [['createdAt', 'asc']] });
}

export function useSetDefaultCard() {
  const { backend } = useAdapters();
  return useAction((paymentMethodId) =>
    paymentMethodService.setDefaultCard(backend, paymentMethodId),
  );
}

export function useRemoveCard() {
  const { backend } = useAdapters();
  return useAction((paymentMethodId) => paymentMethodService.removeCard(backend, paymentMethodId), {
    isErrorInline: true,
  });
}

/** Opens a single-use registration, and completes it when the hosted form posts its token. */
export function useCardRegistration(onRegistered) {
  const { i18n } = useTranslation();
  const { backend } = useAdapters();
  const formQuery = useQuery({
    queryKey: ['personal', 'cardRegistration'],
    queryFn: () => paymentMethodService.beginCardRegistration(backend, i18n.language),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  const registration = useAction(
    async (token) => {
      await paymentMethodService.registerCard(backend, {
        registrationId: formQuery.data.registrationId,
        token,
      });
      onRegistered();
    },
    { isErrorInline: true },
  );

  // If only the response was lost, the card still arrives through the listener.
  const cardCount = usePaymentMethods().data?.length;
  const [initialCardCount] = useState(cardCount);
  const wasResponseLost = registration.error !== null && cardCount > initialCardCount;
  const completeRegistration = useEffectEvent(onRegistered);

  useEffect(() => {
    if (wasResponseLost) completeRegistration();
  }, [wasResponseLost]);

  function handleFormMessage(message) {
    const token = paymentMethodService.parseCardToken(message);
    if (token) registration.run(token);
  }

  function restartRegistration() {
    registration.clearError();
    formQuery.refetch();
  }

  return {
    formQuery,
    handleFormMessage,
    restartRegistration,
    isPending: registration.isPending || formQuery.isRefetching,
    error: registration.error,
  };
}
