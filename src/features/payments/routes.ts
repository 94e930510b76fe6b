import type { ScreenMap } from '../../navigation/screenMap';

export type PaymentsParamList = {
  RecordPayment: { sourceId?: string } | undefined;
  LatePayments: undefined;
  InstallmentReceipts: { entryId: string; installmentId: string };
};

export const paymentsScreens: ScreenMap<PaymentsParamList> = {};
