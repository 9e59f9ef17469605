import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function listMatches(directory, pattern) {
  const root = path.resolve(__dirname, '../..', directory);
  return readdirSync(root, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .flatMap((fileName) =>
      (readFileSync(path.join(root, fileName), 'utf8').match(pattern) ?? []).map(
        (match) => `${fileName}: ${match}`,
      ),
    );
}

it.each(['src/locale', 'server/butler'])('makes no medical claim in %s', (directory) => {
  expect(
    listMatches(
      directory,
      /無呼吸|不眠症|睡眠障害|診断します|治ります|治します|予防できます|効果があります/g,
    ),
  ).toEqual([]);
});

it('promises no live traffic feed', () => {
  expect(listMatches('src/locale', /リアルタイム|ライブ/g)).toEqual([]);
});
