import type { Option } from '../../../components/OptionSheet';
import { SourceDot } from '../../../components/SourceDot';
import type { Source } from '../../../domain/types';

export function toSourceOption(source: Source): Option<string> {
  return { value: source.id, label: source.name, leading: <SourceDot color={source.color} /> };
}
