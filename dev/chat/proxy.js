const { createProxyMiddleware } = require('http-proxy-middleware');

/** Path prefixes of the chat backend. The emulators' administration paths are not among them. */
const BACKEND_PATHS = {
  auth: ['/identitytoolkit.googleapis.com/v1/accounts', '/securetoken.googleapis.com/'],
  firestore: ['/google.firestore.v1.Firestore/'],
  functions: ['/demo-beatlock/'],
  backend: ['/chat-backend/'],
};

/**
 * Forwards those paths and `extraPaths` from the app's port to `backendUrl`.
 * This file is JavaScript because metro.config.js requires it.
 * @param {string} backendUrl
 * @param {string[]} extraPaths
 */
function createChatProxy(backendUrl, extraPaths = []) {
  return createProxyMiddleware({
    target: backendUrl,
    pathFilter: [...Object.values(BACKEND_PATHS).flat(), ...extraPaths],
  });
}

module.exports = { BACKEND_PATHS, createChatProxy };
