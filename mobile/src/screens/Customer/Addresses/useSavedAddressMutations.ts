import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  createSavedAddress,
  deleteSavedAddress,
  type SavedAddressInput,
  updateSavedAddress,
} from '@/api/generated';
import { listSavedAddressesQueryKey } from '@/api/generated/@tanstack/react-query.gen';

/** `addressId` is undefined for a new address. Each mutation succeeds once the list is refetched. */
export function useSavedAddressMutations(addressId: string | undefined) {
  const queryClient = useQueryClient();
  const onSuccess = () => queryClient.invalidateQueries({ queryKey: listSavedAddressesQueryKey() });
  const saveMutation = useMutation({
    async mutationFn(body: SavedAddressInput) {
      if (addressId) await updateSavedAddress({ path: { id: addressId }, body });
      else await createSavedAddress({ body });
    },
    onSuccess,
  });
  const deleteMutation = useMutation({
    mutationFn: (id: string) => deleteSavedAddress({ path: { id } }),
    onSuccess,
  });
  return { saveMutation, deleteMutation };
}
