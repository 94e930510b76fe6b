import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { isNightShift } from '../../../domain/shifts';
import type { Entry, EntryType, SourceColor } from '../../../domain/types';

const ENTRY_TYPE_ICONS: Record<EntryType, IconName> = {
  shift: 'stethoscope',
  procedure: 'needle',
  salary: 'briefcase-outline',
  occasional: 'cash-plus',
};

type IconFields = Pick<Entry, 'type' | 'startTime'>;

function getIconName(entry: IconFields): IconName {
  if (entry.startTime === null) {
    return ENTRY_TYPE_ICONS[entry.type];
  }
  return isNightShift(entry) ? 'weather-night' : 'white-balance-sunny';
}

export function EntryIcon({ entry, color }: { entry: IconFields; color?: SourceColor }) {
  return <IconCircle icon={getIconName(entry)} sourceColor={color} />;
}
