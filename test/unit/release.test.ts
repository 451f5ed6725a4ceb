import { checkReleaseSources } from '../../scripts/checkReleaseSources';

const check = (sources) => () => checkReleaseSources('ios', sources);

test('a release with a file from dev/ or test/ fails the build', () => {
  expect(check(['domain/api.ts', 'node_modules/a/dev/b.js'])).not.toThrow();
  expect(check(['domain/api.ts', 'dev/ports.ts', 'test/run.ts'])).toThrow(
    'dev/ports.ts, test/run.ts',
  );
  expect(check(['/elsewhere/domain/api.ts'])).toThrow('Cannot read');
});
