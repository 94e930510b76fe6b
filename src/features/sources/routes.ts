import type { ScreenMap } from '../../navigation/screenMap';
import { SourceDetailScreen } from './screens/SourceDetailScreen';
import { SourceFormScreen } from './screens/SourceFormScreen';
import { SourcesScreen } from './screens/SourcesScreen';

export type SourcesParamList = {
  Sources: undefined;
  SourceDetail: { sourceId: string; year?: number };
  /** Edits the source `sourceId`, or creates one. A caller that needs the new id supplies `newSourceId`. */
  SourceForm: { sourceId?: string; newSourceId?: string } | undefined;
};

export const sourcesScreens: ScreenMap<SourcesParamList> = {
  Sources: SourcesScreen,
  SourceDetail: SourceDetailScreen,
  SourceForm: SourceFormScreen,
};
