import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { MoneyField } from '../../../components/form/MoneyField';
import { SelectField } from '../../../components/form/SelectField';
import { TimeField } from '../../../components/form/TimeField';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { parseMoney } from '../../../domain/money';
import type { Proposal } from '../../../domain/scanReview';
import {
  createShiftTimes,
  createShiftTimesFromDuration,
  DAY_SHIFT_START,
  getShiftValueCents,
} from '../../../domain/shifts';
import { useFormatters } from '../../../hooks/useFormatters';
import { toSourceOption } from '../../entries/components/toSourceOption';
import type { SourceLinking } from '../../sourceLinking/hooks/useSourceLinking';
import { createValueRule } from '../createValueRule';

const DEFAULT_SHIFT_MINUTES = 720;

interface ProposalSheetProps {
  proposal: Proposal;
  linking: SourceLinking;
  onSave(proposal: Proposal): void;
  onClose(): void;
}

export function ProposalSheet({ proposal, linking, onSave, onClose }: ProposalSheetProps) {
  const { t } = useTranslation(['scans', 'entries', 'common']);
  const { formatAmount } = useFormatters();
  const [serviceDate, setServiceDate] = useState(proposal.serviceDate);
  const [times, setTimes] = useState(proposal.times);
  const originalSource = linking.getSource(proposal.sourceText);
  const [source, setSource] = useState(originalSource);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ value: createValueRule() })),
    defaultValues: { value: proposal.valueCents === null ? '' : formatAmount(proposal.valueCents) },
  });
  const sourceValueCents = source ? getShiftValueCents(source, serviceDate, times) : null;

  const submitProposal = handleSubmit(({ value }) => {
    let { sourceText } = proposal;
    if (source && source.id !== originalSource?.id) {
      // Only this row moves to the source, so it takes a name of its own.
      sourceText = source.name;
      linking.linkSource(sourceText, source.id);
    }
    onSave({ ...proposal, serviceDate, times, sourceText, valueCents: parseMoney(value) });
    onClose();
  });

  return (
    <Sheet title={t('edit.title')} onClose={onClose}>
      <DateField
        hasIcon
        label={t('entries:form.date')}
        dateStyle="longHeading"
        value={serviceDate}
        onChange={setServiceDate}
      />
      <Row>
        <TimeField
          label={t('entries:form.start')}
          value={times?.startTime ?? null}
          onChange={start =>
            setTimes(
              times
                ? createShiftTimes(start, times.endTime)
                : createShiftTimesFromDuration(start, DEFAULT_SHIFT_MINUTES),
            )
          }
        />
        <TimeField
          label={t('entries:form.end')}
          value={times?.endTime ?? null}
          trailing={times?.endDayOffset ? <Badge tone="info" label="+1" /> : null}
          onChange={end => setTimes(createShiftTimes(times?.startTime ?? DAY_SHIFT_START, end))}
        />
      </Row>
      {linking.selectableSources.length > 0 && (
        <SelectField
          label={t('entries:source')}
          options={linking.selectableSources.map(toSourceOption)}
          value={source?.id ?? null}
          onChange={sourceId =>
            setSource(linking.selectableSources.find(({ id }) => id === sourceId))
          }
        />
      )}
      <MoneyField
        control={control}
        name="value"
        label={t('entries:form.gross')}
        placeholder={formatAmount(sourceValueCents ?? 0)}
        hint={sourceValueCents === null ? undefined : t('edit.valueHint')}
      />
      <Button label={t('common:done')} onPress={submitProposal} />
    </Sheet>
  );
}
