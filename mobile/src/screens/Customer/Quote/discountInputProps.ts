import { MAX_DISCOUNT_CODE_LENGTH } from '@/components/order/tripSchema';

export const discountInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: MAX_DISCOUNT_CODE_LENGTH,
  returnKeyType: 'done',
} as const;
