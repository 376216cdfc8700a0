const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A release bundle has these values inlined, but Metro's cache key omits them and would reuse an earlier build's.
config.cacheVersion = [process.env.EXPO_PUBLIC_HUB_URL, process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY].join();

module.exports = config;
