import type { LlmSession, Prompt } from '../inference';
import type { ProjectFiles } from './projectFiles';
import { selectExcerpts } from './selectExcerpts';
import { VibecodeError } from './vibecodeErrors';

const PROMPT_CONTEXT_RATIO = 0.7;
const MAX_CHARACTERS_PER_TOKEN = 4;
const SHRINK_RATIO = 0.8;
const MIN_CODE_LENGTH = 200;

const APP_RULES =
  'You write small one-page web apps for a phone, in plain HTML, CSS and JavaScript. There is no network, so use no libraries, web fonts or remote images. localStorage works.';

const CREATE_INSTRUCTIONS = `${APP_RULES}
Write index.html, style.css and app.js. index.html links the other two. Give each file in this form, and nothing else:

FILE: index.html
\`\`\`html
the whole file
\`\`\``;

const EDIT_INSTRUCTIONS = `${APP_RULES}
Change only what the request needs. Give each change in this form, and nothing else:

EDIT: app.js
\`\`\`
<<<<<<< SEARCH
a few existing lines, copied exactly
=======
the lines that replace them
>>>>>>> REPLACE
\`\`\`

To add a file, write "FILE: name" and its content in a code block. To remove one, write "DELETE: name".`;

export interface CodePrompt {
  prompt: Prompt;
  maxTokenCount: number;
  partialPaths: string[];
}

/** Includes as much of the relevant code as leaves room for the answer. */
export async function buildCodePrompt(
  session: LlmSession,
  files: ProjectFiles,
  request: string
): Promise<CodePrompt> {
  const budgetTokenCount = Math.floor(session.contextLength * PROMPT_CONTEXT_RATIO);
  const isNewProject = Object.keys(files).length === 0;

  let maxLength = budgetTokenCount * MAX_CHARACTERS_PER_TOKEN - request.length;
  for (; maxLength >= MIN_CODE_LENGTH; maxLength *= SHRINK_RATIO) {
    const { text, partialPaths } = selectExcerpts(files, request, maxLength);
    const prompt: Prompt = {
      messages: [
        { role: 'system', content: isNewProject ? CREATE_INSTRUCTIONS : EDIT_INSTRUCTIONS },
        { role: 'user', content: `${text}\n\nRequest: ${request}`.trim() },
      ],
    };
    const tokenCount = await session.countPromptTokens(prompt);
    if (tokenCount <= budgetTokenCount)
      return { prompt, partialPaths, maxTokenCount: session.contextLength - tokenCount - 1 };
  }
  throw new VibecodeError(
    'request_too_long',
    `request.length is ${request.length} for a budget of ${budgetTokenCount} tokens`
  );
}
