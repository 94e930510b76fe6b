import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radius, spacing } from '../theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card without padding that draws a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: 14, gap: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
