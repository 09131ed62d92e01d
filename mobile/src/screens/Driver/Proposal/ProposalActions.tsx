import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, isConnectionError } from '@/api/errors';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { acceptProposal, declineProposal, type Proposal } from '@/shift/proposal';
import { spacing } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

export function ProposalActions({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation('driver');
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (answer: 'accept' | 'decline') =>
      answer === 'accept' ? acceptProposal(proposal) : declineProposal(proposal),
    onMutate: () => triggerHaptic('selection'),
    // A refusal closes the proposal, so its reason is shown outside it.
    onError: (failure) => {
      if (!isConnectionError(failure)) showToast(getErrorMessage(failure), 'error');
    },
  });
  return (
    <>
      {isConnectionError(error) && <Notice tone="warning" message={t('queue.needsConnection')} />}
      <View style={styles.row}>
        <Button
          size="large"
          variant="secondary"
          label={t('proposal.decline')}
          disabled={isPending}
          isLoading={isPending && variables === 'decline'}
          onPress={() => mutate('decline')}
          style={styles.decline}
        />
        <Button
          size="large"
          label={t('proposal.accept')}
          disabled={isPending}
          isLoading={isPending && variables === 'accept'}
          onPress={() => mutate('accept')}
          style={styles.accept}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text, Accept wraps onto its own line above Decline.
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  decline: { flexGrow: 1 },
  accept: { flexGrow: 3 },
});
