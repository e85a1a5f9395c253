import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { transcripts } from '../../database/schema/speech';
import { vibeProjects } from '../../database/schema/vibecode';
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
  /** While this table has rows the tile opens, so that they stay readable without Premium or a model. */
  savedWorkTable?: SQLiteTable;
}

export const HOME_SECTIONS: { title: string; tiles: HomeTile[] }[] = [
  {
    title: 'Assist',
    tiles: [
      {
        title: 'Voice',
        subtitle: 'Talk hands-free',
        icon: 'microphone-outline',
        tone: 'accent',
        route: 'Voice',
        requiredTasks: ['transcription', 'chat'],
      },
      {
        title: 'Agent',
        subtitle: 'Uses your tools',
        icon: 'robot-outline',
        tone: 'accent',
        route: 'Agent',
        requiredTasks: ['chat'],
      },
      {
        title: 'Language',
        subtitle: '50+ languages',
        icon: 'translate',
        tone: 'accent',
        route: 'Language',
        requiredTasks: ['translation'],
      },
      {
        title: 'Writing',
        subtitle: 'Rewrite and fix',
        icon: 'fountain-pen-tip',
        tone: 'accent',
        route: 'Writing',
        requiredTasks: ['chat'],
      },
    ],
  },
  {
    title: 'Find and check',
    tiles: [
      {
        title: 'Media Search',
        subtitle: 'Find a photo',
        icon: 'image-search-outline',
        tone: 'success',
        route: 'MediaSearch',
        requiredTasks: ['photo_search'],
      },
      {
        title: 'Transcribe',
        subtitle: 'Audio to text',
        icon: 'waveform',
        tone: 'success',
        route: 'Transcribe',
        requiredTasks: ['transcription'],
        savedWorkTable: transcripts,
      },
      {
        title: 'Scam Check',
        subtitle: 'Paste a message or pick a screenshot',
        icon: 'shield-search',
        tone: 'success',
        route: 'ScamCheck',
        requiredTasks: [],
      },
    ],
  },
  {
    title: 'Make',
    tiles: [
      {
        title: 'Create',
        subtitle: 'Images and more',
        icon: 'creation',
        tone: 'premium',
        route: 'Create',
        requiredTasks: [],
      },
      {
        title: 'Vibecode',
        subtitle: 'Build a small app',
        icon: 'code-tags',
        tone: 'premium',
        route: 'Vibecode',
        requiredTasks: ['code'],
        isPremium: true,
        savedWorkTable: vibeProjects,
      },
    ],
  },
];
