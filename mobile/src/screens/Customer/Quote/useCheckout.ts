import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type AppErrorCode, getErrorCode, getErrorStatus } from '@/api/errors';
import {
  confirmOrder,
  createQuote,
  type CustomerOrder,
  type Quote,
  type QuoteRequest,
} from '@/api/generated';
import { useHasPassed } from '@/hooks/useHasPassed';
import {
  setUnansweredConfirmation,
  useUnansweredConfirmationStore,
} from '@/stores/unansweredConfirmation';
import { getServerTime } from '@/utils/serverClock';

import { getOrderKey, invalidateOrderLists } from '../Orders/orderQueries';

/** Refusals of a confirmation after which the same quote can never be confirmed. */
const REQUOTE_ERROR_CODES: AppErrorCode[] = [
  'quote_expired',
  'not_found',
  'outside_service_area',
  'discount_already_used',
  'discount_exhausted',
  'discount_expired',
  'discount_not_started',
  'discount_unknown',
];

/** True if the server may have created the order although the confirmation failed. */
function isOutcomeUnknown(error: unknown): boolean {
  const code = getErrorCode(error);
  if (code === 'payment_unavailable') return false;
  return code === 'confirmation_in_progress' || (getErrorStatus(error) ?? 500) >= 500;
}

function useQuoteQuery(request: QuoteRequest) {
  return useQuery({
    queryKey: ['quote', request],
    queryFn: async ({ signal }) => (await createQuote({ body: request, signal })).data,
    placeholderData: keepPreviousData,
    // A quote yields one order, so it is neither reused by a later visit nor replaced unannounced.
    gcTime: 0,
    staleTime: 'static',
    // The server has already retried the router.
    retry: false,
  });
}

/** Quotes `request`, renews the quote when it expires, and confirms it. */
export function useCheckout(request: QuoteRequest, onConfirmed: (order: CustomerOrder) => void) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { data: quote, error, isFetching, isPlaceholderData, refetch } = useQuoteQuery(request);
  const [renewedRequest, setRenewedRequest] = useState<QuoteRequest | null>(null);
  const confirmation = useMutation({
    mutationFn: async ({ id }: Quote) => (await confirmOrder({ body: { quoteId: id } })).data,
    onMutate({ id, totalCents }) {
      const previous = useUnansweredConfirmationStore.getState().confirmation;
      const now = getServerTime();
      setUnansweredConfirmation({
        quoteId: id,
        firstSentAt: previous?.quoteId === id ? previous.firstSentAt : now,
        lastSentAt: now,
        scheduledAt: request.scheduledAt ?? null,
        totalCents,
      });
      return previous;
    },
    onError(failure, _quote, previous) {
      if (!isOutcomeUnknown(failure)) setUnansweredConfirmation(previous ?? null);
    },
    onSuccess(order) {
      setUnansweredConfirmation(null);
      queryClient.setQueryData(getOrderKey(order.id), order);
      invalidateOrderLists();
      onConfirmed(order);
    },
  });

  const confirmationError = confirmation.variables?.id === quote?.id ? confirmation.error : null;
  const isRefused = REQUOTE_ERROR_CODES.includes(getErrorCode(confirmationError));
  // Repeating a confirmation returns the same order, whereas a new quote would create a second one.
  const hasUnknownOutcome = confirmationError !== null && isOutcomeUnknown(confirmationError);
  const isLocked = confirmation.isPending || confirmation.isSuccess || hasUnknownOutcome;
  const isExpired = useHasPassed(quote?.expiresAt);
  const isStale = isRefused || (isExpired && !isLocked);
  const needsRenewal = isStale && isFocused && !isPlaceholderData;

  if (needsRenewal && renewedRequest !== request) setRenewedRequest(request);
  useEffect(() => {
    if (needsRenewal) void refetch();
  }, [needsRenewal, quote?.id, refetch]);

  return {
    quote,
    quoteError: isFetching ? null : error,
    retryQuote: () => void refetch(),
    /** The displayed price is being replaced, and must not be confirmed. */
    isUpdating: isStale || isFetching || isPlaceholderData,
    isRenewed: renewedRequest === request,
    isLocked,
    isConfirming: confirmation.isPending,
    hasUnknownOutcome,
    confirmationError: isRefused ? null : confirmationError,
    clearConfirmationError: confirmation.reset,
    confirmQuote: confirmation.mutate,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
