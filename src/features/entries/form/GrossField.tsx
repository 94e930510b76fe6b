import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '../../../components/form/Field';
import { useInputColors } from '../../../components/form/useInputColors';
import { Text } from '../../../components/Text';
import { parseMoney } from '../../../domain/money';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles, spacing, textVariants } from '../../../theme';
import type { EntryFormState } from './useEntryForm';

/** Fits "R$ 10.000.000,00", so that a pasted amount is never cut to a smaller valid one. */
const MAX_LENGTH = 20;
/** Longer text takes a smaller font, to fit a narrow phone. */
const MAX_LARGE_LENGTH = 9;
const MAX_FONT_SCALE = 1.15;

export function GrossField({ state }: { state: EntryFormState }) {
  const { values, draft, getError, setValues } = state;
  const styles = useStyles();
  const { t } = useTranslation('entries');
  const inputColors = useInputColors();
  const { formatAmount } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const text = values.grossText ?? (draft.grossCents > 0 ? formatAmount(draft.grossCents) : '');
  const variant = text.length > MAX_LARGE_LENGTH ? 'amount' : 'display';
  const error = getError('grossText');

  function handleBlur() {
    setIsFocused(false);
    const cents = parseMoney(values.grossText ?? '');
    if (cents !== null) {
      setValues({ grossText: formatAmount(cents) });
    }
  }

  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSecondary">
        {t('form.gross')}
      </Text>
      <View style={[styles.row, isFocused && styles.focused, !!error && styles.invalid]}>
        <Text
          variant="title"
          weight="semibold"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          R$
        </Text>
        <View style={styles.inputBox}>
          {/* An input does not size itself to its text, so an invisible copy sets the width. */}
          <Text
            aria-hidden
            variant={variant}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.sizer}
          >
            {text || formatAmount(0)}
          </Text>
          <TextInput
            {...inputColors}
            aria-label={t('form.gross')}
            value={text}
            placeholder={formatAmount(0)}
            inputMode="decimal"
            autoComplete="off"
            maxLength={MAX_LENGTH}
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[StyleSheet.absoluteFill, textVariants[variant], styles.input]}
            onChangeText={grossText => setValues({ grossText })}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
          />
        </View>
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { alignItems: 'center', gap: 2 },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.background,
  },
  focused: { borderBottomColor: colors.primary },
  invalid: { borderBottomColor: colors.danger },
  inputBox: { flexShrink: 1, minHeight: 52, justifyContent: 'center' },
  sizer: { opacity: 0, paddingRight: spacing.sm },
  input: { padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
}));
