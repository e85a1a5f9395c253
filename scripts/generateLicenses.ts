// Writes the data of the Licenses screen.

import { writeFileSync } from 'node:fs';
import { listLicenses } from './licenses/listLicenses';

writeFileSync('src/settings/licenses.json', `${JSON.stringify(listLicenses(), null, 2)}\n`);
