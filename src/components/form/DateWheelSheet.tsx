import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import type { DatePickerProps } from '../../services/types';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

interface DateWheelSheetProps extends Pick<
  DatePickerProps,
  'mode' | 'minimumDate' | 'maximumDate'
> {
  title: string;
  initialDate: Date;
  onDone(date: Date): void;
  onClose(): void;
}

export function DateWheelSheet({
  title,
  initialDate,
  onDone,
  onClose,
  ...pickerProps
}: DateWheelSheetProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { scheme } = useTheme();
  const { language } = useFormatters();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.wheel}>
        <DatePicker
          {...pickerProps}
          date={date}
          locale={language}
          theme={scheme}
          onDateChange={setDate}
        />
      </View>
      <Row>
        <Button variant="outline" label={t('cancel')} onPress={onClose} />
        <Button
          label={t('done')}
          onPress={() => {
            onClose();
            onDone(date);
          }}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ wheel: { alignItems: 'center' } });
