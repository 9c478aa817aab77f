import type { Payment } from '../../api/payments';
import type { IconName } from '../../components/Icon';

export const METHOD_ICONS: Record<Payment['method'], IconName> = {
  online: 'credit-card',
  cash: 'banknote',
  transfer: 'landmark',
  complimentary: 'gift',
  import: 'file-spreadsheet',
};
