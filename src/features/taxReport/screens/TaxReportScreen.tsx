import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { HideAmountsButton } from '../../../components/HideAmountsButton';
import { LedgerGate } from '../../../components/LedgerGate';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { createTaxReport, getDefaultTaxYear, isTaxReportEmpty } from '../../../domain/taxReport';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { ColleaguesSection } from '../components/ColleaguesSection';
import { DeclarationSection } from '../components/DeclarationSection';
import { ReportYearCard } from '../components/ReportYearCard';
import { SourcesSection } from '../components/SourcesSection';
import { useReportExport } from '../hooks/useReportExport';

const SECTION_NAMES = ['declaration', 'sources', 'colleagues'] as const;
type SectionName = (typeof SECTION_NAMES)[number];

const SECTIONS = {
  declaration: DeclarationSection,
  sources: SourcesSection,
  colleagues: ColleaguesSection,
};

export function TaxReportScreen() {
  const { t } = useTranslation(['taxReport', 'common']);
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const today = useToday();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const [chosenSection, setChosenSection] = useState<SectionName | null>(null);
  const year = chosenYear ?? getDefaultTaxYear(ledger, today);
  const report = useMemo(() => createTaxReport(ledger, year), [ledger, year]);
  const exportReport = useReportExport(year);
  const isEmpty = isTaxReportEmpty(report);
  const sectionName = chosenSection ?? (report.declarations.length > 0 ? 'declaration' : 'sources');
  const ReportSection = SECTIONS[sectionName];

  return (
    <Screen
      header={<Header title={t('title')} actions={<HideAmountsButton />} />}
      footer={
        !isEmpty && (
          <Row>
            <Button
              variant="outline"
              icon="file-table-outline"
              label="CSV"
              accessibilityLabel={t('export.csv')}
              onPress={() => exportReport('csv')}
            />
            <Button
              icon="export-variant"
              label="PDF"
              accessibilityLabel={t('export.pdf')}
              onPress={() => exportReport('pdf')}
            />
          </Row>
        )
      }
    >
      <LedgerGate skeletonHeights={[170, 40, 190, 220]}>
        <ReportYearCard report={report} onYearChange={setChosenYear} />
        {isEmpty ? (
          <EmptyState
            isCompact
            icon="file-document-outline"
            title={t('emptyTitle', { year })}
            message={t('emptyMessage')}
          >
            <Button
              icon="plus"
              label={t('common:addEntry')}
              onPress={() => navigation.navigate('EntryForm')}
            />
          </EmptyState>
        ) : (
          <>
            <ChipRow>
              {SECTION_NAMES.map(name => (
                <Chip
                  key={name}
                  role="radio"
                  label={t(`tabs.${name}`)}
                  isSelected={name === sectionName}
                  onPress={() => setChosenSection(name)}
                />
              ))}
            </ChipRow>
            <ReportSection report={report} />
          </>
        )}
      </LedgerGate>
    </Screen>
  );
}
