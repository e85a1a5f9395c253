import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SharedContent } from '../chat';
import type { ModelTask } from '../models';
import type { CreateTabParams } from './createRoutes';

export type MainTabParams = {
  Home: undefined;
  Chats: undefined;
  Gallery: undefined;
  Models: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  Agent: undefined;
  /** Without `conversationId`, a new chat. `attachment` is added to its message. */
  Chat: { conversationId?: string; attachment?: SharedContent } | undefined;
  Create: NavigatorScreenParams<CreateTabParams> | undefined;
  Creation: { creationId: string };
  CustomInstructions: undefined;
  DefaultModels: undefined;
  FirstRun: undefined;
  GetModel: { task: ModelTask };
  Language: undefined;
  Licenses: undefined;
  McpServer: { serverId: string };
  /** Without `serverId`, a new server. */
  McpServerForm: { serverId: string } | undefined;
  McpServers: undefined;
  MediaSearch: undefined;
  NetworkActivity: undefined;
  Photo: { photoId: number };
  Premium: undefined;
  ScamCheck: undefined;
  ScamHistory: undefined;
  /** A new check also gets the model's judgment. */
  ScamResult: { checkId: string; isNew: boolean };
  SimilarPhotos: { photoId: number };
  SpeechVoice: undefined;
  Transcribe: undefined;
  Transcript: { transcriptId: string };
  Vibecode: undefined;
  VibecodeEditor: { projectId: string; path: string; content: string };
  VibecodeHistory: { projectId: string };
  VibecodeProject: { projectId: string };
  VideoMoments: undefined;
  Voice: undefined;
  Workspace: undefined;
  Writing: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
