import { useState, type PropsWithChildren } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { Chip, ChipRow } from '../../src/components/Chip';
import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';
import { useSessionStore } from '../../src/store/sessionStore';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../src/theme';
import { createActivation, createTrial, type EventContent } from './events';
import type { FakeBilling } from './FakeBilling';

const EVENT_FACTORIES: Record<string, () => EventContent> = {
  'Trial, 30 days left': () => createTrial(30),
  'Trial, 3 days left': () => createTrial(3),
  'Charged today': () => createActivation(0),
  'Charged 14 days ago': () => createActivation(14),
  'Charged 15 days ago': () => createActivation(15),
  'Renewal 1 day late': () => createActivation(31),
  Expired: () => ({ type: 'expired' }),
  Refunded: () => ({ type: 'refunded' }),
};

/** Draws the fake's controls over `children`, behind a tab on the screen's right edge. */
export function BillingPanel({ billing, children }: PropsWithChildren<{ billing: FakeBilling }>) {
  const styles = useStyles();
  const isSignedIn = useSessionStore(state => state.status === 'signedIn');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.root}>
      {children}
      {isSignedIn && (
        <Pressable
          role="button"
          aria-label="Fake billing"
          hitSlop={{ left: spacing.lg }}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.tab}
        >
          <Icon name={isOpen ? 'close' : 'currency-usd'} size={14} color="onPrimary" />
        </Pressable>
      )}
      {isSignedIn && isOpen && <Controls billing={billing} onSent={() => setIsOpen(false)} />}
    </View>
  );
}

function Controls({ billing, onSent }: { billing: FakeBilling; onSent(): void }) {
  const styles = useStyles();
  const [shouldFail, setShouldFail] = useState(billing.shouldFail);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function sendEvent(content: EventContent) {
    billing.sendEvent(content).then(onSent, error => setErrorMessage(String(error)));
  }

  function updateShouldFail(value: boolean) {
    billing.shouldFail = value;
    setShouldFail(value);
  }

  return (
    <View style={styles.panel}>
      <Text variant="heading">Fake billing</Text>
      <ChipRow>
        {Object.entries(EVENT_FACTORIES).map(([label, createEvent]) => (
          <Chip key={label} label={label} onPress={() => sendEvent(createEvent())} />
        ))}
      </ChipRow>
      <View style={styles.switchRow}>
        <Text>Force failures</Text>
        <Switch aria-label="Force failures" value={shouldFail} onValueChange={updateShouldFail} />
      </View>
      {errorMessage && <Text color="danger">{errorMessage}</Text>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1 },
  tab: {
    position: 'absolute',
    top: '25%',
    right: 0,
    width: spacing.lg,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.textSecondary,
  },
  panel: {
    position: 'absolute',
    top: '25%',
    left: spacing.xl,
    right: spacing.xl,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.card,
  },
  switchRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
