import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { showToast } from '../../../components/Toast';
import { findOverlapName, type Proposal } from '../../../domain/scanReview';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../navigation/routes';
import type { PickedFile } from '../../../services/types';
import { useLedger } from '../../../store/ledgerStore';
import { SourceLinkCards } from '../../sourceLinking/components/SourceLinkCards';
import type { ScanResult } from '../hooks/useScan';
import { useScanReview } from '../hooks/useScanReview';
import { PhotoSheet } from './PhotoSheet';
import { ProposalRow } from './ProposalRow';
import { ProposalSheet } from './ProposalSheet';
import { ReviewFooter } from './ReviewFooter';
import { ReviewSummary } from './ReviewSummary';
import { isPhoto } from './SchedulePhoto';
import { SourceValueBanner } from './SourceValueBanner';
import { UnscheduledShifts } from './UnscheduledShifts';

interface ReviewStepProps {
  file: PickedFile;
  result: ScanResult;
  onChangeName(): void;
}

export function ReviewStep({ file, result, onChangeName }: ReviewStepProps) {
  const { t } = useTranslation(['scans', 'common']);
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const review = useScanReview(result.job);
  const allowLeaving = useDiscardGuard(review.newShifts.length > 0);
  const [editedProposal, setEditedProposal] = useState<Proposal | null>(null);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);

  function removeProposal({ id }: Proposal) {
    review.toggleProposal(id);
    showToast({
      message: t('review.removed'),
      action: { label: t('common:undo'), onPress: () => review.toggleProposal(id) },
    });
  }

  function showCalendar() {
    allowLeaving();
    navigation.popTo('Tabs', {
      screen: 'Calendar',
      params: { date: review.shifts[0]?.proposal.serviceDate },
    });
  }

  return (
    <Screen
      header={
        <Header
          title={t('review.title')}
          actions={
            isPhoto(file) && (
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
      {review.shifts.length > 0 && (
        <Section title={t('review.tapToCorrect')}>
          <ListCard>
            {review.shifts.map(shift => (
              <ProposalRow
                key={shift.proposal.id}
                shift={shift}
                month={review.month}
                overlapName={
                  shift.existingEntry
                    ? undefined
                    : findOverlapName(
                        ledger,
                        shift.proposal,
                        review.newShifts,
                        review.deletedEntryIds,
                      )
                }
                onEdit={() => setEditedProposal(shift.proposal)}
                onRemove={() => removeProposal(shift.proposal)}
              />
            ))}
          </ListCard>
        </Section>
      )}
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
