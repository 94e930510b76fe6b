import { useTranslation } from 'react-i18next';
import type { ImportPreview, ImportRowError } from '../../../api/endpoints/imports';
import { Banner } from '../../../components/Banner';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { sumBy } from '../../../domain/collections';
import type { ImportPlan } from '../../../domain/importPlan';
import { PagedListCard } from '../../../components/PagedListCard';

const INITIAL_ROW_COUNT = 3;

interface UnreadRowsProps {
  preview: ImportPreview;
  invalidRows: ImportPlan['invalidRows'];
}

/** Everything in the file that the import leaves out, with its location and cause. */
export function UnreadRows({ preview, invalidRows }: UnreadRowsProps) {
  const { t } = useTranslation('imports');
  const unreadLayouts = preview.layouts.filter(layout => !layout.isRead);
  const unreadSheetNames = [...new Set(unreadLayouts.flatMap(layout => layout.sheetNames))];

  function describeError({ code, field, value }: ImportRowError): string {
    const cause = t(`rowErrors.${code}`, { value });
    return field ? `${t(`fields.${field}`)}: ${cause}` : cause;
  }

  const problems = [
    ...preview.errors.map(error => ({ location: error, cause: describeError(error) })),
    ...invalidRows.map(({ row, cause }) => ({ location: row, cause: t(`unread.${cause}`) })),
  ];

  return (
    <>
      {problems.length > 0 && (
        <Section title={t('unread.title')} summary={t('rowCount', { count: problems.length })}>
          <PagedListCard
            items={problems}
            initialCount={INITIAL_ROW_COUNT}
            renderItem={({ location: { sheet, rowNumber }, cause }) => (
              <ListRow
                key={`${sheet} ${rowNumber}`}
                leading={<IconCircle icon="alert-outline" tone="danger" />}
                title={t(sheet === null ? 'unread.row' : 'unread.sheetRow', { sheet, rowNumber })}
                subtitle={cause}
              />
            )}
          />
          <Text variant="caption" color="textSecondary">
            {t('unread.hint')}
          </Text>
        </Section>
      )}
      {unreadLayouts.length > 0 && (
        <Banner
          tone="warning"
          icon="table-alert"
          title={unreadSheetNames.join(', ')}
          message={t('unread.unmappedRows', {
            count: sumBy(unreadLayouts, layout => layout.rowCount),
          })}
        />
      )}
      {preview.sheetsWithoutTable.length > 0 && (
        <Banner
          tone="neutral"
          icon="table-off"
          message={t('unread.sheetsWithoutTable', { names: preview.sheetsWithoutTable.join(', ') })}
        />
      )}
    </>
  );
}
