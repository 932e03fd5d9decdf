import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const ICON_PATH = '../assets/images/icon.png';

/** Expo Go and the browser apply no config plugins, so the root configuration is not used here. */
const config: ExpoConfig = {
  name: 'Dayrung',
  slug: 'dayrung',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: ICON_PATH,
  web: { favicon: ICON_PATH },
};

export default config;
