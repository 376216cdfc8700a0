// The bundler replaces each `process.env.EXPO_PUBLIC_…` with its value. `app.config.ts` validates them.

export function readHubUrl(): string {
  const hubUrl = process.env.EXPO_PUBLIC_HUB_URL;
  if (!hubUrl) throw new Error('EXPO_PUBLIC_HUB_URL was not set when this bundle was built');
  return hubUrl;
}

export function hasIosGoogleMapsKey(): boolean {
  return Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY);
}
