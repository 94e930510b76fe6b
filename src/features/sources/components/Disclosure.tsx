import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';

interface DisclosureProps {
  label: string;
  isInitiallyOpen: boolean;
}

/** A button that gives way to optional fields. It never closes again, so no error is hidden. */
export function Disclosure({
  label,
  isInitiallyOpen,
  children,
}: PropsWithChildren<DisclosureProps>) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return isOpen ? (
    children
  ) : (
    <Button
      isCompact
      variant="text"
      icon="plus"
      label={label}
      style={styles.button}
      onPress={() => setIsOpen(true)}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -6 },
});
