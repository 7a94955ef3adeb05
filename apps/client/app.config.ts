import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Equals the domain's `APP_LINK_PATH_PREFIXES`. Expo compiles this file alone, so it cannot import them. */
const LINK_PATH_PREFIXES = ['/link/', '/meet/'];

function listIntentFilters(host: string): NonNullable<ExpoConfig['android']>['intentFilters'] {
  const data = LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));
  return [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }];
}

/** Adds the identifiers that an organisation sets to app.json. docs/phones.md describes the variables. */
export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const {
    APP_ID = 'example.atrium',
    APPLE_TEAM_ID = 'XXXXXXXXXX',
    EAS_PROJECT_ID,
    EXPO_PUBLIC_SERVER_URL,
    GOOGLE_SERVICES_JSON,
  }: Partial<Record<string, string>> = process.env;
  // The broadcast extension derives the same group from its own identifier.
  const appGroupId = `group.${APP_ID}`;
  const linkHost = EXPO_PUBLIC_SERVER_URL && new URL(EXPO_PUBLIC_SERVER_URL).hostname;

  return {
    ...config,
    ...(EAS_PROJECT_ID && { extra: { eas: { projectId: EAS_PROJECT_ID } } }),
    android: {
      ...config.android,
      package: APP_ID,
      googleServicesFile: GOOGLE_SERVICES_JSON,
      intentFilters: linkHost ? listIntentFilters(linkHost) : [],
    },
    ios: {
      ...config.ios,
      bundleIdentifier: APP_ID,
      appleTeamId: APPLE_TEAM_ID,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
      entitlements: { 'com.apple.security.application-groups': [appGroupId] },
      infoPlist: {
        ...config.ios?.infoPlist,
        RTCAppGroupIdentifier: appGroupId,
        RTCScreenSharingExtension: `${APP_ID}.broadcast`,
      },
    },
  };
}
