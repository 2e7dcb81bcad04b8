const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');
const { createChatProxy } = require('./chat/proxy');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = rootConfig.resolver.assetExts;
config.watchFolders = [path.dirname(__dirname)];

// start.ts sets the variable.
if (process.env.CHAT_BACKEND_URL) {
  const proxy = createChatProxy(process.env.CHAT_BACKEND_URL, ['/sample-photos/']);
  config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
    proxy(request, response, () => middleware(request, response, next));
}

module.exports = config;
