import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../common';
import { networkRequests } from '../../database/schema/network';
import { ListRow } from '../../design';
import { countRequests } from '../../network';
import { useLiveQuery } from '../../state';

export function NetworkActivityRow(): ReactElement {
  const navigation = useNavigation();
  const { data: requestCount } = useLiveQuery(['requestCount'], [networkRequests], countRequests);
  return (
    <ListRow
      icon="swap-vertical"
      tone="success"
      title="Network Activity"
      subtitle={requestCount ? formatCount(requestCount, 'request') : 'No requests'}
      onPress={() => navigation.navigate('NetworkActivity')}
    />
  );
}
