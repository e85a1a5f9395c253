import { selectExcerpts } from './selectExcerpts';

it.each(['MAX_SPEED', 'maxSpeed', 'HTMLSpeed'])(
  'finds the identifier %s by one of its words',
  name => {
    const files = { 'app.js': `${'run();\n'.repeat(120)}const ${name} = 8;\n` };

    expect(selectExcerpts(files, 'Raise the speed', 90).text).toContain(name);
  }
);
