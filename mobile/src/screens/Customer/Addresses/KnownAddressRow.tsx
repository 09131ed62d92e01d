import type { ComponentProps } from 'react';

import { ListRow } from '@/components/ListRow';
import type { Address } from '@/location/coordinates';

import type { KnownAddress } from './useKnownAddresses';

interface KnownAddressRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'disabled' | 'trailing'
> {
  item: KnownAddress;
  onSelect: (address: Address) => void;
}

export function KnownAddressRow({ item, onSelect, ...rowProps }: KnownAddressRowProps) {
  const { icon, title, subtitle, address } = item;
  return (
    <ListRow
      {...rowProps}
      icon={icon}
      title={title}
      subtitle={subtitle}
      onPress={() => onSelect(address)}
    />
  );
}
