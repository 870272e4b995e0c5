const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build inlines these two settings, and a warm cache would keep their old values.
const { API_URL, SENTRY_DSN } = process.env;
config.cacheVersion = [config.cacheVersion, API_URL, SENTRY_DSN].filter(Boolean).join(' ');

module.exports = config;
