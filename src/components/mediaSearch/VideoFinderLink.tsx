import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../design';

export function VideoFinderLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="movie-search-outline"
        title="Video Moment Finder"
        subtitle="Jump to a scene in a video"
        onPress={() => navigation.navigate('VideoMoments')}
      />
    </ListGroup>
  );
}
