import { execFileSync } from 'node:child_process';

import { addLaunchIntentReset } from '../withLaunchIntentReset';

const templateActivity = execFileSync(
  'tar',
  [
    '-xzOf',
    require.resolve('expo/template.tgz'),
    'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
  ],
  { encoding: 'utf8' },
);

it('resets a repeated intent before the libraries read it', () => {
  expect(addLaunchIntentReset(templateActivity)).toMatch(
    /fun onCreate.*LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*super\.onCreate\(null\)/s,
  );
});

it('changes nothing in a second prebuild', () => {
  const source = addLaunchIntentReset(templateActivity);

  expect(addLaunchIntentReset(source)).toBe(source);
});

it('fails the prebuild when the template has no onCreate', () => {
  expect(() => addLaunchIntentReset('class MainActivity : ReactActivity()')).toThrow('onCreate');
});
