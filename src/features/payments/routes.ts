import type { ScreenMap } from '../../navigation/screenMap';
import { InstallmentReceiptsScreen } from './screens/InstallmentReceiptsScreen';
import { LatePaymentsScreen } from './screens/LatePaymentsScreen';
import { ReceiptFormScreen } from './screens/ReceiptFormScreen';
import { RecordPaymentScreen } from './screens/RecordPaymentScreen';

export type PaymentsParamList = {
  RecordPayment: { sourceId?: string } | undefined;
  LatePayments: undefined;
  InstallmentReceipts: { entryId: string; installmentId: string };
  /** Edits the installment's receipt at `receiptIndex`, or adds one. */
  ReceiptForm: { entryId: string; installmentId: string; receiptIndex?: number };
};

export const paymentsScreens: ScreenMap<PaymentsParamList> = {
  RecordPayment: RecordPaymentScreen,
  LatePayments: LatePaymentsScreen,
  InstallmentReceipts: InstallmentReceiptsScreen,
  ReceiptForm: ReceiptFormScreen,
};
