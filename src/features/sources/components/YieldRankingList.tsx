import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { YearCard } from '../../../components/YearCard';
import { sumBy } from '../../../domain/collections';
import {
  getDefaultYieldYear,
  getRankedCents,
  listSourceYields,
  rankSourceYields,
  type SourceYield,
  type YieldRanking,
} from '../../../domain/sourceYield';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { SourceYieldRow } from './SourceYieldRow';

const RANKINGS: YieldRanking[] = ['total', 'hourly'];

export function YieldRankingList() {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const today = useToday();
  const [year, setYear] = useState(() => getDefaultYieldYear(ledger, today));
  const [ranking, setRanking] = useState<YieldRanking>('total');
  const yields = useMemo(
    () => rankSourceYields(listSourceYields(ledger, year), ranking),
    [ledger, year, ranking],
  );
  const activeYields = yields.filter(({ source }) => !source.archived);
  const archivedYields = yields.filter(({ source }) => source.archived);
  const maxCents = Math.max(
    ...yields.map(sourceYield => getRankedCents(sourceYield, ranking) ?? 0),
  );

  function renderRow(sourceYield: SourceYield) {
    const sourceId = sourceYield.source.id;
    return (
      <SourceYieldRow
        key={sourceId}
        sourceYield={sourceYield}
        ranking={ranking}
        maxCents={maxCents}
        onPress={() => navigation.navigate('SourceDetail', { sourceId, year })}
      />
    );
  }

  return (
    <>
      <YearCard
        year={year}
        cents={sumBy(yields, sourceYield => sourceYield.receivedCents)}
        caption={t('receivedInYear')}
        onYearChange={setYear}
      />
      <Section title={t('list.yield')}>
        <ChipRow>
          {RANKINGS.map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`list.rankings.${option}`)}
              isSelected={option === ranking}
              onPress={() => setRanking(option)}
            />
          ))}
        </ChipRow>
        {activeYields.length > 0 && <ListCard>{activeYields.map(renderRow)}</ListCard>}
      </Section>
      {archivedYields.length > 0 && (
        <Section title={t('list.archived')}>
          <ListCard>{archivedYields.map(renderRow)}</ListCard>
        </Section>
      )}
      <Text variant="caption" color="textSecondary">
        {t('list.explanation')}
      </Text>
    </>
  );
}
