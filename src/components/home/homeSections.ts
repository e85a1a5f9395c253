import type { IconName, Tone } from '../../design';
import type { ModelTask } from '../../models';
import type { RootStackParams } from '../../navigation/routes';

/** The routes that need no parameters. */
type TileRoute = {
  [Name in keyof RootStackParams]: undefined extends RootStackParams[Name] ? Name : never;
}[keyof RootStackParams];

export interface HomeTile {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  route: TileRoute;
  /** The tile shows "Get model" until each of these has a model. */
  requiredTasks: ModelTask[];
  isPremium?: boolean;
}

export const HOME_SECTIONS: { title: string; tiles: HomeTile[] }[] = [
  { title: 'Assist', tiles: [] },
  { title: 'Find and check', tiles: [] },
  { title: 'Make', tiles: [] },
];
