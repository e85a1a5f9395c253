import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { darkColors, useColors, type Colors } from '../design';
import { AgentScreen } from '../screens/AgentScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { CreationScreen } from '../screens/CreationScreen';
import { CustomInstructionsScreen } from '../screens/CustomInstructionsScreen';
import { DefaultModelsScreen } from '../screens/DefaultModelsScreen';
import { FirstRunScreen } from '../screens/FirstRunScreen';
import { GetModelScreen } from '../screens/GetModelScreen';
import { LanguageScreen } from '../screens/LanguageScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { McpServerFormScreen } from '../screens/McpServerFormScreen';
import { McpServerScreen } from '../screens/McpServerScreen';
import { McpServersScreen } from '../screens/McpServersScreen';
import { MediaSearchScreen } from '../screens/MediaSearchScreen';
import { NetworkActivityScreen } from '../screens/NetworkActivityScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import { PremiumScreen } from '../screens/PremiumScreen';
import { ScamCheckScreen } from '../screens/ScamCheckScreen';
import { ScamHistoryScreen } from '../screens/ScamHistoryScreen';
import { ScamResultScreen } from '../screens/ScamResultScreen';
import { SimilarPhotosScreen } from '../screens/SimilarPhotosScreen';
import { SpeechVoiceScreen } from '../screens/SpeechVoiceScreen';
import { TranscribeScreen } from '../screens/TranscribeScreen';
import { TranscriptScreen } from '../screens/TranscriptScreen';
import { VibecodeEditorScreen } from '../screens/VibecodeEditorScreen';
import { VibecodeHistoryScreen } from '../screens/VibecodeHistoryScreen';
import { VibecodeProjectScreen } from '../screens/VibecodeProjectScreen';
import { VibecodeScreen } from '../screens/VibecodeScreen';
import { VideoMomentsScreen } from '../screens/VideoMomentsScreen';
import { VoiceScreen } from '../screens/VoiceScreen';
import { WorkspaceScreen } from '../screens/WorkspaceScreen';
import { WritingScreen } from '../screens/WritingScreen';
import { useSettings } from '../state';
import { CreateTabs } from './CreateTabs';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

function createNavigationTheme(colors: Colors): Theme {
  const { accent, background, textPrimary, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark: colors === darkColors,
    colors: {
      primary: accent,
      background,
      card: background,
      text: textPrimary,
      border,
      notification: danger,
    },
  };
}

export function RootNavigator(): ReactElement {
  const { hasCompletedFirstRun } = useSettings();
  return (
    <NavigationContainer theme={createNavigationTheme(useColors())}>
      <Stack.Navigator
        initialRouteName={hasCompletedFirstRun ? 'Main' : 'FirstRun'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Main" component={MainTabs} />
        <Stack.Screen name="Agent" component={AgentScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Create" component={CreateTabs} />
        <Stack.Screen name="Creation" component={CreationScreen} />
        <Stack.Screen name="CustomInstructions" component={CustomInstructionsScreen} />
        <Stack.Screen name="DefaultModels" component={DefaultModelsScreen} />
        <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        <Stack.Screen name="GetModel" component={GetModelScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="McpServer" component={McpServerScreen} />
        <Stack.Screen name="McpServerForm" component={McpServerFormScreen} />
        <Stack.Screen name="McpServers" component={McpServersScreen} />
        <Stack.Screen name="MediaSearch" component={MediaSearchScreen} />
        <Stack.Screen name="NetworkActivity" component={NetworkActivityScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="Premium" component={PremiumScreen} />
        <Stack.Screen name="ScamCheck" component={ScamCheckScreen} />
        <Stack.Screen name="ScamHistory" component={ScamHistoryScreen} />
        <Stack.Screen name="ScamResult" component={ScamResultScreen} />
        <Stack.Screen name="SimilarPhotos" component={SimilarPhotosScreen} />
        <Stack.Screen name="SpeechVoice" component={SpeechVoiceScreen} />
        <Stack.Screen name="Transcribe" component={TranscribeScreen} />
        <Stack.Screen name="Transcript" component={TranscriptScreen} />
        <Stack.Screen name="Vibecode" component={VibecodeScreen} />
        <Stack.Screen name="VibecodeEditor" component={VibecodeEditorScreen} />
        <Stack.Screen name="VibecodeHistory" component={VibecodeHistoryScreen} />
        <Stack.Screen name="VibecodeProject" component={VibecodeProjectScreen} />
        <Stack.Screen name="VideoMoments" component={VideoMomentsScreen} />
        <Stack.Screen name="Voice" component={VoiceScreen} />
        <Stack.Screen name="Workspace" component={WorkspaceScreen} />
        <Stack.Screen name="Writing" component={WritingScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
