import { StyleSheet } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../types';

/** The app writes times on a 24-hour clock, and the wheel takes its clock from the locale. */
const TIME_LOCALE = 'pt-BR';

export function DatePicker(props: DatePickerProps) {
  return (
    <NativeDatePicker
      {...props}
      locale={props.mode === 'time' ? TIME_LOCALE : props.locale}
      is24hourSource="locale"
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
