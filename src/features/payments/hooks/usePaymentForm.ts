import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { NO_DEDUCTIONS, sumDeductions } from '../../../domain/deductions';
import {
  createSurplusReceipt,
  getBalanceCents,
  type Payment,
  type PaymentItem,
  type Settlement,
  settleItems,
  shouldRecordSurplus,
  validatePayment,
} from '../../../domain/payment';
import { sumOpenCents } from '../../../domain/openItems';
import type { Receipt } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import {
  createPaymentSchema,
  type PaymentValues,
  toPayment,
  toPaymentValues,
} from '../paymentSchema';

interface PaymentFormOptions {
  /** What the payment settles, oldest first. */
  items: readonly PaymentItem[];
  /** Without it, the amount follows `items` until the user edits it. */
  initialPayment?: Payment;
  isSurplusAllowed: boolean;
}

/** The amount above the items, which the user may record as an occasional entry. */
interface SurplusOffer {
  cents: number;
  isAccepted: boolean;
  setIsAccepted(isAccepted: boolean): void;
}

export interface PaymentForm {
  form: UseFormReturn<PaymentValues>;
  /** The current values, parsed. */
  payment: Payment;
  openCents: number;
  /** What saving would record. It is empty while the payment is invalid. */
  settlements: Settlement[];
  surplusOffer: SurplusOffer | null;
  /** The receipt of the occasional entry that saving would add. */
  surplusReceipt: Receipt | null;
}

export function usePaymentForm(options: PaymentFormOptions): PaymentForm {
  const { items, initialPayment, isSurplusAllowed } = options;
  const { language } = useFormatters();
  const today = useToday();
  const openCents = sumOpenCents(items);
  const [surplusChoice, setSurplusChoice] = useState<boolean>();
  const receiptCount = Math.max(0, ...items.map(item => item.installment.receipts.length));
  const limits = { openCents, receiptCount, today, isSurplusAllowed, surplusChoice };
  const fullPayment = { ...NO_DEDUCTIONS, receivedAt: today, arrivedCents: openCents };
  const form = useForm<PaymentValues>({
    values: toPaymentValues(initialPayment ?? fullPayment, language),
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepIsSubmitted: true },
    resolver: yupResolver(createPaymentSchema(limits, language)),
  });
  const payment = useWatch({ control: form.control, compute: toPayment });

  // One field's error can be resolved by changing another field or the selection.
  const { trigger, formState } = form;
  useEffect(() => {
    if (formState.isSubmitted) {
      void trigger();
    }
  }, [formState.isSubmitted, trigger, payment, openCents, receiptCount, surplusChoice]);

  const isValid = validatePayment(payment, limits).length === 0;
  const surplusCents = -getBalanceCents(payment, openCents);
  const hasSurplus =
    isSurplusAllowed && items.length > 0 && surplusCents > 0 && sumDeductions(payment) <= openCents;
  const isAccepted = hasSurplus && shouldRecordSurplus(payment, limits);
  return {
    form,
    payment,
    openCents,
    settlements: isValid ? settleItems(items, payment) : [],
    surplusOffer: hasSurplus
      ? { cents: surplusCents, isAccepted, setIsAccepted: setSurplusChoice }
      : null,
    surplusReceipt: isValid && isAccepted ? createSurplusReceipt(payment, openCents) : null,
  };
}
