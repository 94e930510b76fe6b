import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { SourceDot } from '../../../components/SourceDot';
import { Touchable } from '../../../components/Touchable';
import { SOURCE_COLORS } from '../../../domain/types';
import { createStyles, MIN_TOUCH_SIZE, radius } from '../../../theme';
import type { SourceFormValues } from '../sourceFormValues';

export function ColorField() {
  const styles = useStyles();
  const { t } = useTranslation('sources');
  const { control } = useFormContext<SourceFormValues>();
  const { field } = useController({ control, name: 'color' });
  return (
    <Field label={t('form.color')}>
      <View style={styles.swatches}>
        {SOURCE_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`colors.${color}`)}
            aria-checked={color === field.value}
            style={[styles.swatch, color === field.value && styles.selected]}
            onPress={() => field.onChange(color)}
          >
            <SourceDot color={color} size={32} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selected: { borderWidth: 2, borderColor: colors.text },
}));
