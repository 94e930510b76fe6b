import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { IMPORT_CHOICES } from '../../../domain/importPlan';
import { SourceLinkCards } from '../../sourceLinking/components/SourceLinkCards';
import type { ImportReview } from '../hooks/useImportReview';
import { QuestionCard } from './QuestionCard';
import { StepScreen } from './StepScreen';

interface QuestionsStepProps {
  review: ImportReview;
  onBack(): void;
  onContinue(): void;
}

/** Asks for each name's source, and how to treat what the spreadsheet leaves unsaid. */
export function QuestionsStep({ review, onBack, onContinue }: QuestionsStepProps) {
  const { t } = useTranslation(['imports', 'common']);
  const { linking, questions, answers, setAnswers, isComplete } = review;
  return (
    <StepScreen
      title={t('questions.title')}
      onBack={onBack}
      footer={
        <>
          {!isComplete && (
            <Text variant="caption" color="textSecondary" align="center">
              {t(linking.isComplete ? 'questions.answerAll' : 'questions.linkAll')}
            </Text>
          )}
          <Button label={t('common:continue')} disabled={!isComplete} onPress={onContinue} />
        </>
      }
    >
      {linking.links.some(link => link.status !== 'sameName') && (
        <Section title={t('questions.sources')}>
          <SourceLinkCards linking={linking} />
        </Section>
      )}
      {questions.map(({ question, rowCount }) => (
        <QuestionCard
          key={question}
          question={t(`questions.${question}`)}
          summary={t('rowCount', { count: rowCount })}
          options={IMPORT_CHOICES[question].map(choice => ({
            value: choice,
            label: t(`choices.${choice}.label`),
            description: t(`choices.${choice}.description`),
          }))}
          value={answers[question]}
          onChange={choice => setAnswers({ ...answers, [question]: choice })}
        />
      ))}
    </StepScreen>
  );
}
