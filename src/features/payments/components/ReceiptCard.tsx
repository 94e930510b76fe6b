import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ValueRow } from '../../../components/ValueRow';
import { DEDUCTION_FIELDS } from '../../../domain/deductions';
import { getNetCents } from '../../../domain/receipts';
import type { Receipt } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';

interface ReceiptCardProps {
  receipt: Receipt;
  onEdit(): void;
  onReverse(): Promise<unknown>;
}

export function ReceiptCard({ receipt, onEdit, onReverse }: ReceiptCardProps) {
  const { t } = useTranslation(['payments', 'common']);
  const { formatDate, formatMoney } = useFormatters();
  const date = formatDate(receipt.receivedAt);
  const deductionFields = DEDUCTION_FIELDS.filter(field => receipt[field] > 0);
  return (
    <Section title={date}>
      <Card>
        {deductionFields.length > 0 && (
          <ValueRow label={t('receipts.settled')} value={formatMoney(receipt.settledCents)} />
        )}
        {deductionFields.map(field => (
          <ValueRow
            key={field}
            label={t(`deductions.${field}`)}
            value={formatMoney(-receipt[field])}
          />
        ))}
        <ValueRow
          isTotal
          color="primary"
          label={t('receipts.arrived')}
          value={formatMoney(getNetCents(receipt))}
        />
        <Row>
          <Button
            isCompact
            variant="dangerText"
            icon="undo-variant"
            label={t('receipts.reverse')}
            accessibilityLabel={t('receipts.reverseLabel', { date })}
            onPress={onReverse}
          />
          <Button
            isCompact
            variant="outline"
            icon="pencil-outline"
            label={t('common:edit')}
            accessibilityLabel={t('receipts.editLabel', { date })}
            onPress={onEdit}
          />
        </Row>
      </Card>
    </Section>
  );
}
