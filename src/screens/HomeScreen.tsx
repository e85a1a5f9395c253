import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PrivacyBadge } from '../components/app/PrivacyBadge';
import { ChatTile } from '../components/home/ChatTile';
import { HOME_SECTIONS } from '../components/home/homeSections';
import { RecentChats } from '../components/home/RecentChats';
import { TileGrid } from '../components/home/TileGrid';
import { LargeHeader, Logo, Screen, ScrollContent, Section } from '../design';
import { useTaskModel } from '../state';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const chatModel = useTaskModel('chat');
  const header = (
    <LargeHeader title="Atoll" leading={<Logo size={32} />}>
      <PrivacyBadge />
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
        {HOME_SECTIONS.map(({ title, tiles }) => (
          <Section key={title} title={title}>
            <TileGrid tiles={tiles} />
          </Section>
        ))}
        <RecentChats />
      </ScrollContent>
    </Screen>
  );
}
