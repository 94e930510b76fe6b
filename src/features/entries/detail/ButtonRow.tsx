import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { spacing } from '../../../theme';
import { useIsNarrow } from '../hooks/useIsNarrow';

interface ButtonRowProps extends Omit<ListRowProps, 'action'> {
  button: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

/** A row with a button at its end, or below it on a narrow screen so that amounts do not wrap. */
export function ButtonRow({ button, ...rowProps }: ButtonRowProps) {
  return useIsNarrow() ? (
    <>
      <ListRow {...rowProps} />
      <Button isCompact variant="outline" style={styles.below} {...button} />
    </>
  ) : (
    <ListRow {...rowProps} action={<Button isCompact variant="outline" {...button} />} />
  );
}

const styles = StyleSheet.create({ below: { marginHorizontal: 14, marginBottom: spacing.md } });
