import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { FormIntro } from '../../../components/form/FormIntro';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { useOnlineForm } from '../../../hooks/useOnlineForm';
import type { ScanResult } from '../hooks/useScan';

interface NameStepProps {
  result: ScanResult;
  onChoose(name: string): Promise<void>;
  onRestart(): void;
}

export function NameStep({ result: { job, name }, onChoose, onRestart }: NameStepProps) {
  const { t } = useTranslation('scans');
  const form = useOnlineForm({
    schema: object({ name: string().trim().required(t('name.required')) }),
    defaultValues: { name: '' },
    onSubmit: values => onChoose(values.name),
  });
  return (
    <>
      <FormIntro
        icon="account-question-outline"
        title={t('name.title')}
        message={t(job.proposals.length > 0 ? 'name.changeMessage' : 'name.message', { name })}
      />
      <ChipRow>
        {job.candidateNames.map(candidateName => (
          <Chip
            key={candidateName}
            label={candidateName}
            onPress={() => {
              form.setValue('name', candidateName);
              void form.submit();
            }}
          />
        ))}
      </ChipRow>
      <TextField
        control={form.control}
        name="name"
        label={t('name.label')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="search"
        onSubmitEditing={form.submit}
      />
      <SubmitFooter form={form} label={t('name.search')} />
      <Button isCompact variant="text" label={t('chooseAnotherFile')} onPress={onRestart} />
    </>
  );
}
