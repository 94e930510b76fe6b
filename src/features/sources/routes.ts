import type { ScreenMap } from '../../navigation/screenMap';

export type SourcesParamList = {
  Sources: undefined;
  SourceDetail: { sourceId: string };
  /** Edits the source `sourceId`, or creates one. A caller that needs the new id supplies `newSourceId`. */
  SourceForm: { sourceId?: string; newSourceId?: string } | undefined;
};

export const sourcesScreens: ScreenMap<SourcesParamList> = {};
