import fs from 'node:fs';

const fontNames = fs
  .readdirSync('assets/fonts')
  .filter(name => name.endsWith('.ttf'));
const soundNames = fs.readdirSync('assets/audio');

it('bundles every font on Android', () => {
  expect(fs.readdirSync('android/app/src/main/assets/fonts')).toEqual(
    fontNames,
  );
});

it('bundles every sound on Android', () => {
  expect(fs.readdirSync('android/app/src/main/res/raw')).toEqual(soundNames);
});

it.each([...fontNames, ...soundNames])('bundles %s on iOS', name => {
  expect(
    fs.readFileSync('ios/SomedayIsles.xcodeproj/project.pbxproj', 'utf8'),
  ).toContain(`${name} in Resources`);
});

it.each(fontNames)('registers %s in Info.plist', name => {
  expect(fs.readFileSync('ios/SomedayIsles/Info.plist', 'utf8')).toContain(
    name,
  );
});
