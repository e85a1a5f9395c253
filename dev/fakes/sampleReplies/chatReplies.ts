import type { PartialReply, Prompt } from '../../../src/inference';

export const DINNER_REPLY = `Here is a week that **shares ingredients**, so little goes to waste.

| Day | Dinner | Time |
| --- | --- | --- |
| Monday | Lemon chickpea pasta | 20 min |
| Wednesday | Sheet-pan salmon | 25 min |
| Friday | Egg fried rice | 15 min |

### Shopping list

- Chickpeas, pasta and rice
- Two salmon fillets and six eggs
- Lemons, spinach and spring onions

Cook *extra rice* on Wednesday: it fries better after two days.`;

export const CODE_REPLY = `This renames each photo after the date it was last changed:

\`\`\`python
from datetime import datetime
from pathlib import Path

# Number the photos so that names stay unique
for n, photo in enumerate(Path(".").glob("*.jpg")):
    day = datetime.fromtimestamp(photo.stat().st_mtime)
    photo.rename(f"{day:%Y-%m-%d}_{n}.jpg")
\`\`\`

Try it on a copy first. The [pathlib guide](https://docs.python.org/3/library/pathlib.html) explains \`glob\`.`;

const INTEREST_REPLY = `## Interest on interest

With compound interest, each year’s interest is added to your balance, and **then earns interest itself**.

1. You put in $1,000 at 5%.
2. After one year you have $1,050.
3. The second year pays 5% of $1,050, so you have $1,102.50.

> Divide 72 by the rate to estimate the years it takes to double.

At 5%, that is about 14 years.`;

const DEFAULT_REPLY = `This is a **sample response**: the sample model has no real weights.

Import a GGUF file in Models to get real answers, or ask about dinners, interest or Python to see more formatting.`;

export function getChatReply({ messages }: Prompt): PartialReply {
  const question = messages[messages.length - 1].content;
  if (/dinner/i.test(question)) {
    return {
      text: DINNER_REPLY,
      reasoning:
        'Three quick meals that share ingredients would keep the shopping short. A table suits the days, and a list suits the shopping.',
    };
  }
  if (/python/i.test(question)) return { text: CODE_REPLY, reasoning: '' };
  return { text: /interest/i.test(question) ? INTEREST_REPLY : DEFAULT_REPLY, reasoning: '' };
}
