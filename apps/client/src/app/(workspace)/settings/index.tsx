import { getSettingsComponent } from '#features/settings/lazy.ts';

export default getSettingsComponent('SettingsScreen');
