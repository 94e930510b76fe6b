import type { IconName } from '../../components/Icon';
import type { SourceKind } from '../../domain/types';

export const SOURCE_KIND_ICONS: Record<SourceKind, IconName> = {
  hospital: 'hospital-building',
  clinic: 'stethoscope',
  employer: 'briefcase-outline',
  other: 'wallet-outline',
};
