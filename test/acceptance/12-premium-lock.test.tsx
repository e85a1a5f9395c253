import { screen } from '@testing-library/react-native';
import { freeUser } from '../../dev/scenarios/create';
import { creations } from '../../src/database/schema/creations';
import { launchScenario, openTab, pressControl } from '../support/launchApp';

test.each(['Video', 'Music'])(
  'check 12, premium lock: %s opens Premium for a free user, and no generation starts',
  async tabName => {
    const phone = await launchScenario(freeUser);
    await pressControl(/^Create,/);

    await openTab(`${tabName}, Premium`);

    expect(await screen.findByText('Atoll Premium')).toBeVisible();
    const { database } = await phone.startRuntime();
    expect(await database.select().from(creations)).toEqual([]);
  }
);
