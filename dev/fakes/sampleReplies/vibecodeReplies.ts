import type { PartialReply, Prompt } from '../../../src/inference';
import type { ProjectFiles } from '../../../src/vibecode';

export const SAMPLE_APP_FILES: ProjectFiles = {
  'index.html': `<link rel="stylesheet" href="style.css">
<main>
  <h1>Water today</h1>
  <output>0</output>
  <p id="goal"></p>
  <button id="add">Add a glass</button>
</main>
<script src="app.js"></script>
`,
  'style.css': `body { margin: 0; background: #e0f2fe; }
main { padding: 48px 24px; text-align: center; font-family: sans-serif; color: #0c4a6e; }
output { font-size: 96px; font-weight: 700; }
button { padding: 16px 32px; border: 0; border-radius: 32px; font-size: 18px; color: white; background: #0369a1; }
`,
  'app.js': `const GOAL = 8;
let count = Number(localStorage.getItem('count'));

function render() {
  document.querySelector('output').value = count;
  document.querySelector('#goal').textContent = \`of \${GOAL} glasses\`;
}

document.querySelector('#add').onclick = () => {
  localStorage.setItem('count', ++count);
  render();
};
render();
`,
};

export function formatFileBlocks(files: ProjectFiles): string {
  return Object.entries(files)
    .map(([path, content]) => `FILE: ${path}\n\`\`\`\n${content}\`\`\``)
    .join('\n\n');
}

export function formatEditBlock(path: string, search: string, replacement: string): string {
  return `EDIT: ${path}\n\`\`\`\n<<<<<<< SEARCH\n${search}\n=======\n${replacement}\n>>>>>>> REPLACE\n\`\`\``;
}

/** Always builds the water tracker, and raises its goal by two for any change. */
export function getVibecodeReply({ messages: [system, user] }: Prompt): PartialReply | null {
  if (!system.content.startsWith('You write small one-page web apps')) return null;
  const [line, goal] = /const GOAL = (\d+);/.exec(user.content) ?? [];
  return {
    reasoning: '',
    text: line
      ? formatEditBlock('app.js', line, `const GOAL = ${Number(goal) + 2};`)
      : formatFileBlocks(SAMPLE_APP_FILES),
  };
}
