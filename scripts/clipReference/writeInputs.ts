// Writes the inputs of embed_inputs.py: a CLIP model with random weights, and three images.
// Usage: tsx scripts/clipReference/writeInputs.ts <directory>

import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildClipImages } from '../../test/models/clipImages';
import { buildClipFiles } from '../../test/models/clipModel';

const [directory] = process.argv.slice(2);
mkdirSync(directory, { recursive: true });
void buildClipImages().then(images => {
  for (const [fileName, content] of Object.entries({ ...buildClipFiles(), ...images }))
    writeFileSync(join(directory, fileName), content);
});
