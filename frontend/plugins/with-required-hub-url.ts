import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

function requireHubUrl<ModConfig>(modConfig: ModConfig): ModConfig {
  if (!process.env.EXPO_PUBLIC_HUB_URL) {
    throw new Error("EXPO_PUBLIC_HUB_URL is not set. Set it to the hub's URL in frontend/.env.");
  }
  return modConfig;
}

/** Refuses to generate a native project without the hub's URL. Exporting the bundles as a check needs none. */
const withRequiredHubUrl: ConfigPlugin = (config) =>
  withInfoPlist(withAndroidManifest(config, requireHubUrl), requireHubUrl);

export default withRequiredHubUrl;
