import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { MAX_NAME_LENGTH } from '../../../domain/limits';

interface SourceNameSheetProps {
  initialName: string;
  onSubmit(name: string): void;
  onClose(): void;
}

export function SourceNameSheet({ initialName, onSubmit, onClose }: SourceNameSheetProps) {
  const { t } = useTranslation('sourceLinking');
  const { control, handleSubmit, setError } = useForm({ defaultValues: { name: initialName } });

  const submitName = handleSubmit(({ name }) => {
    if (!name.trim()) {
      setError('name', { message: t('nameRequired') });
      return;
    }
    onClose();
    onSubmit(name.trim());
  });

  return (
    <Sheet title={t('newSource')} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('nameLabel')}
        hint={t('nameHint')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
      <Button label={t('create')} onPress={submitName} />
    </Sheet>
  );
}
