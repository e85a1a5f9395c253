import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChatTile } from '../components/home/ChatTile';
import { HOME_SECTIONS } from '../components/home/homeSections';
import { RecentChats } from '../components/home/RecentChats';
import { TileGrid } from '../components/home/TileGrid';
import { Badge, LargeHeader, Logo, Screen, ScrollContent, Section } from '../design';
import { useTaskModel } from '../state';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const chatModel = useTaskModel('chat');
  const header = (
    <LargeHeader title="Atoll" leading={<Logo size={32} />}>
      <Badge label="On this phone" tone="success" icon="shield-check" />
    </LargeHeader>
  );
  return (
    <Screen hasTabBar header={header}>
      <ScrollContent>
        <ChatTile
          isModelMissing={chatModel === null}
          onOpenChat={() => navigation.navigate('Chat')}
          onGetModel={() => navigation.navigate('GetModel', { task: 'chat' })}
        />
        {HOME_SECTIONS.filter(section => section.tiles.length > 0).map(({ title, tiles }) => (
          <Section key={title} title={title}>
            <TileGrid tiles={tiles} />
          </Section>
        ))}
        <RecentChats />
      </ScrollContent>
    </Screen>
  );
}
