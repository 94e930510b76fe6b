import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** A feature's screens by route name. */
export type ScreenMap<ParamList extends ParamListBase> = {
  [Name in keyof ParamList]: ComponentType<{ route: RouteProp<ParamList, Name> }>;
};
