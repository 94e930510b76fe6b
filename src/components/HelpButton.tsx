import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius } from '../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

export interface GuideStep {
  icon: IconName;
  title: string;
  message: string;
}

/** The header's help icon, which opens a screen's guide one card at a time. */
export function HelpButton({ steps }: { steps: GuideStep[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  const closeGuide = () => setStepIndex(null);
  return (
    <>
      <IconButton icon="help-circle-outline" label={t('help')} onPress={() => setStepIndex(0)} />
      {stepIndex !== null && (
        <Dialog {...steps[stepIndex]} onClose={closeGuide}>
          <View aria-hidden style={styles.dots}>
            {steps.map((step, index) => (
              <View
                key={step.title}
                style={[styles.dot, index === stepIndex && styles.activeDot]}
              />
            ))}
          </View>
          {stepIndex === steps.length - 1 ? (
            <Button isCompact label={t('gotIt')} onPress={closeGuide} />
          ) : (
            <Row>
              <Button isCompact variant="outline" label={t('close')} onPress={closeGuide} />
              <Button isCompact label={t('next')} onPress={() => setStepIndex(stepIndex + 1)} />
            </Row>
          )}
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.track },
  activeDot: { width: 18, backgroundColor: colors.primary },
}));
