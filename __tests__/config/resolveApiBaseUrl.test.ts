import { resolveApiBaseUrl } from '../../src/config/resolveApiBaseUrl';

describe('a release build', () => {
  const build = { isDebugBuild: false, platform: 'android' } as const;

  it('uses the configured HTTPS address without its trailing slash', () => {
    expect(
      resolveApiBaseUrl({ ...build, configuredUrl: 'https://api.test/' }),
    ).toBe('https://api.test');
  });

  it('refuses a plain HTTP address', () => {
    expect(() =>
      resolveApiBaseUrl({ ...build, configuredUrl: 'http://api.test' }),
    ).toThrow('API_URL must start with https://');
  });

  it('refuses a missing address', () => {
    expect(() =>
      resolveApiBaseUrl({ ...build, configuredUrl: undefined }),
    ).toThrow('API_URL must start with https://');
  });
});

describe('a debug build', () => {
  it.each([
    ['android', 'http://10.0.2.2:8000'],
    ['ios', 'http://localhost:8000'],
  ] as const)('on %s defaults to %s', (platform, expectedUrl) => {
    expect(
      resolveApiBaseUrl({
        isDebugBuild: true,
        platform,
        configuredUrl: undefined,
      }),
    ).toBe(expectedUrl);
  });

  it('accepts a configured plain HTTP address', () => {
    expect(
      resolveApiBaseUrl({
        isDebugBuild: true,
        platform: 'android',
        configuredUrl: 'http://localhost:9000',
      }),
    ).toBe('http://localhost:9000');
  });
});
