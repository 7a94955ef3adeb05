/**
 * The plugin reads no TypeScript.
 * @type {import('@bacons/apple-targets/app.plugin').ConfigFunction}
 */
module.exports = (config) => ({
  type: 'notification-service',
  bundleIdentifier: '.notifications',
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`] },
});
