// Fails if a production bundle in the given `expo export` directory contains a module from dev/.
import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';

const [exportDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const [sourceMapPath] = globSync(`${exportDirectory}/_expo/static/js/${platform}/*.map`);
  assert(sourceMapPath, `exportDirectory ${exportDirectory} has no ${platform} source map`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

  // Without this, a change in the format of `sources` would make the next assertion vacuous.
  assert(sources.includes('/src/App.tsx'), `${sourceMapPath} does not list /src/App.tsx`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `the ${platform} bundle contains ${devSources.join(', ')}`);

  const sizeBytes = statSync(sourceMapPath.replace(/\.map$/, '')).size;
  console.log(`${platform}: ${sources.length} modules, ${(sizeBytes / 1e6).toFixed(1)} MB`);
}
