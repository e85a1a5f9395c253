import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ListRow, LoadingState, Screen, Sheet, StackHeader, Text } from '../design';

interface License {
  name: string;
  license: string;
  text: string;
}

async function loadLicenses(): Promise<License[]> {
  return (await import('../settings/licenses.json')).default;
}

export function LicensesScreen(): ReactElement {
  const { data: licenses } = useQuery({
    queryKey: ['licenses'],
    queryFn: loadLicenses,
    throwOnError: true,
  });
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  return (
    <Screen header={<StackHeader title="Licenses" />}>
      {licenses ? (
        <FlashList
          data={licenses}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setOpenLicense(item)}
            />
          )}
        />
      ) : (
        <LoadingState />
      )}
      {openLicense && (
        <Sheet title={openLicense.name} onClose={() => setOpenLicense(null)}>
          <Text variant="small" color="textSecondary">
            {openLicense.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
