import { useMutation } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';

import { getErrorCode } from '@/api/errors';
import { completeCardSetup, createCardSetup } from '@/api/generated';
import { updateUser, useCurrentUser } from '@/stores/session';

// In a browser, the provider's page returns to this app in a popup, which this call closes.
maybeCompleteAuthSession();

/** Opens the provider's card page; resolves to the saved card, or null if it was not submitted. */
async function collectCard() {
  const returnUrl = createURL('card-return');
  const { data: setup } = await createCardSetup({ body: { returnUrl } });
  // The browser's result is not reliable: a user may close the page after submitting it.
  // An ephemeral session keeps no cookie for the next user, and skips the iOS "Sign In" alert.
  await openAuthSessionAsync(setup.url, returnUrl, { preferEphemeralSession: true });
  try {
    return (await completeCardSetup({ path: { setup_id: setup.id } })).data;
  } catch (error) {
    if (getErrorCode(error) === 'card_setup_incomplete') return null;
    throw error;
  }
}

export function useCardSetup() {
  const user = useCurrentUser();
  return useMutation({
    mutationFn: collectCard,
    onSuccess: (card) => card && updateUser({ ...user, card }),
  });
}
