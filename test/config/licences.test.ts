import licences from '../../assets/licences.generated.json';
import { dependencies } from '../../package.json';

const BUILD_TOOLS = ['expo-build-properties', 'patch-package'];

describe('the output of npm run generate:licences', () => {
  test('lists every direct runtime dependency at its current version', () => {
    const listedIds = licences.packages.map(({ name, version }) => `${name}@${version}`);

    const missingIds = Object.entries(dependencies)
      .filter(([name]) => !BUILD_TOOLS.includes(name))
      .map(([name, version]) => `${name}@${version}`)
      .filter((id) => !listedIds.includes(id));

    expect(missingIds).toEqual([]);
  });

  test.each([
    ['lighttpd', 'Jan Kneschke'],
    ['PCRE2', 'Philip Hazel'],
    ['react-native', 'Meta Platforms'],
  ])('includes the copyright notice of %s', (packageName, expectedHolder) => {
    const { textIndex } = licences.packages.find(({ name }) => name === packageName)!;

    expect(licences.texts[textIndex]).toContain(expectedHolder);
  });

  test.each([...BUILD_TOOLS, '@expo/cli', 'metro', 'jest'])('omits the tool %s', (packageName) => {
    expect(licences.packages.map(({ name }) => name)).not.toContain(packageName);
  });
});
