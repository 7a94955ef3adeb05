import production from '../../apps/client/app.json';

const { name, slug, scheme, userInterfaceStyle, web, plugins } = production.expo;

// This project only serves JavaScript. Native builds come from apps/client.
export default {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  web,
  plugins: plugins.filter(([pluginName]) => pluginName === 'expo-router'),
};
