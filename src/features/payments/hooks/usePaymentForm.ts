import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { NO_DEDUCTIONS } from '../../../domain/deductions';
import {
  type Payment,
  type PaymentItem,
  type Settlement,
  settleItems,
  validatePayment,
} from '../../../domain/payment';
import { sumOpenCents } from '../../../domain/openItems';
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

export interface PaymentForm {
  form: UseFormReturn<PaymentValues>;
  /** The current values, parsed. */
  payment: Payment;
  openCents: number;
  /** What saving would record. It is empty while the payment is invalid. */
  settlements: Settlement[];
}

export function usePaymentForm(options: PaymentFormOptions): PaymentForm {
  const { items, initialPayment, isSurplusAllowed } = options;
  const { language } = useFormatters();
  const today = useToday();
  const openCents = sumOpenCents(items);
  const fullPayment = { ...NO_DEDUCTIONS, receivedAt: today, arrivedCents: openCents };
  const form = useForm<PaymentValues>({
    values: toPaymentValues(initialPayment ?? fullPayment, language),
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepIsSubmitted: true },
    resolver: yupResolver(createPaymentSchema({ openCents, today, isSurplusAllowed }, language)),
  });
  const payment = useWatch({ control: form.control, compute: toPayment });

  // One field's error can be resolved by changing another field or the selection.
  const { trigger, formState } = form;
  useEffect(() => {
    if (formState.isSubmitted) {
      void trigger();
    }
  }, [formState.isSubmitted, trigger, payment, openCents]);

  const isValid = validatePayment(payment, openCents, today).length === 0;
  return { form, payment, openCents, settlements: isValid ? settleItems(items, payment) : [] };
}
