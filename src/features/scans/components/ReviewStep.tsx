import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { findOverlapName, type Proposal } from '../../../domain/scanReview';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { SourceLinkCards } from '../../sourceLinking/components/SourceLinkCards';
import type { ScanResult, ScheduleFile } from '../hooks/useScan';
import { useScanReview } from '../hooks/useScanReview';
import { PhotoSheet } from './PhotoSheet';
import { ProposalRow } from './ProposalRow';
import { ProposalSheet } from './ProposalSheet';
import { ReviewFooter } from './ReviewFooter';
import { ReviewSummary } from './ReviewSummary';
import { SourceValueBanner } from './SourceValueBanner';
import { UnscheduledShifts } from './UnscheduledShifts';

interface ReviewStepProps {
  file: ScheduleFile;
  result: ScanResult;
  onChangeName(): void;
}

export function ReviewStep({ file, result, onChangeName }: ReviewStepProps) {
  const { t } = useTranslation('scans');
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const review = useScanReview(result.job);
  const allowLeaving = useDiscardGuard(review.newShifts.length > 0);
  const [editedProposal, setEditedProposal] = useState<Proposal | null>(null);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);

  function showCalendar() {
    allowLeaving();
    navigation.popTo('Tabs', {
      screen: 'Calendar',
      params: { date: (review.newShifts[0] ?? review.shifts[0]).proposal.serviceDate },
    });
  }

  return (
    <Screen
      header={
        <Header
          title={t('review.title')}
          actions={
            file.isPhoto && (
              <IconButton
                icon="image-outline"
                label={t('photo.open')}
                onPress={() => setIsPhotoOpen(true)}
              />
            )
          }
        />
      }
      footer={<ReviewFooter review={review} onSaved={showCalendar} />}
    >
      <ReviewSummary review={review} name={result.name} onChangeName={onChangeName} />
      <SourceLinkCards linking={review.linking} />
      {review.unpricedSources.map(source => (
        <SourceValueBanner
          key={source.id}
          source={source}
          onSave={valueCents => review.setSourceValue(source.id, valueCents)}
        />
      ))}
      <Section title={t('review.tapToCorrect')}>
        <ListCard>
          {review.shifts.map(shift => (
            <ProposalRow
              key={shift.proposal.id}
              shift={shift}
              month={review.month}
              overlapName={
                review.newShifts.includes(shift)
                  ? findOverlapName(
                      ledger,
                      shift.proposal,
                      review.newShifts,
                      review.deletedEntryIds,
                    )
                  : undefined
              }
              onEdit={() => setEditedProposal(shift.proposal)}
              onToggle={() =>
                review.updateProposal({ ...shift.proposal, isRemoved: !shift.proposal.isRemoved })
              }
            />
          ))}
        </ListCard>
      </Section>
      <UnscheduledShifts review={review} />
      {editedProposal && (
        <ProposalSheet
          proposal={editedProposal}
          linking={review.linking}
          onSave={review.updateProposal}
          onClose={() => setEditedProposal(null)}
        />
      )}
      {isPhotoOpen && <PhotoSheet file={file} onClose={() => setIsPhotoOpen(false)} />}
    </Screen>
  );
}
