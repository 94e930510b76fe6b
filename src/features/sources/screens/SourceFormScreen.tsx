import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/Header';
import { RefusalBanner } from '../../../components/RefusalBanner';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { createSource } from '../../../domain/sources';
import { SOURCE_KINDS } from '../../../domain/types';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { ColorField } from '../components/ColorField';
import { DeadlineFields } from '../components/DeadlineFields';
import { Disclosure } from '../components/Disclosure';
import { PaymentFields } from '../components/PaymentFields';
import { TaxFields } from '../components/TaxFields';
import { applyFormValues, toFormValues, type SourceFormValues } from '../sourceFormValues';
import { createSourceSchema } from '../sourceSchema';

export function SourceFormScreen({ route }: ScreenProps<'SourceForm'>) {
  const { sourceId, newSourceId } = route.params ?? {};
  const { t } = useTranslation('sources');
  const { language } = useFormatters();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const saveChanges = useSaveChanges();
  const isEditing = sourceId !== undefined;
  const [initialSource] = useState(() => {
    const id = sourceId ?? newSourceId ?? createUuid();
    return ledger.sources.get(id) ?? createSource(id, '', ledger.sources.values());
  });
  // Another device can archive the source while the form is open.
  const source = ledger.sources.get(initialSource.id) ?? initialSource;
  const form = useForm<SourceFormValues>({
    defaultValues: toFormValues(initialSource, language),
    resolver: yupResolver(createSourceSchema(ledger, source, t, language)),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveSource(values: SourceFormValues) {
    const change = { type: 'upsertSource', source: applyFormValues(source, values) } as const;
    if (await saveChanges([change], { message: t('saved') })) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<Header leading="close" title={t(isEditing ? 'editSource' : 'newSource')} />}
      footer={
        <Button label={t('save', { ns: 'common' })} onPress={form.handleSubmit(saveSource)} />
      }
    >
      <FormProvider {...form}>
        <RefusalBanner recordId={source.id} />
        <TextField
          control={form.control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          autoFocus={!isEditing}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
        />
        <Controller
          control={form.control}
          name="kind"
          render={({ field }) => (
            <Field label={t('form.kind')}>
              <ChipRow>
                {SOURCE_KINDS.map(kind => (
                  <Chip
                    key={kind}
                    role="radio"
                    label={t(`kinds.${kind}`)}
                    isSelected={kind === field.value}
                    onPress={() => field.onChange(kind)}
                  />
                ))}
              </ChipRow>
            </Field>
          )}
        />
        <DeadlineFields />
        <PaymentFields />
        <Disclosure label={t('form.showTaxDetails')} isInitiallyOpen={isEditing}>
          <TaxFields />
          <ColorField />
        </Disclosure>
        {isEditing && (
          <Text variant="caption" color="textSecondary">
            {t('form.editNotice')}
          </Text>
        )}
      </FormProvider>
    </Screen>
  );
}
