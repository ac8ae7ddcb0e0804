import { PreferencesScreen } from './PreferencesScreen';
import { RecommendationsScreen } from './RecommendationsScreen';

export const recommendationsRoutes = [
  { name: 'Recommendations', path: 'recommendations', component: RecommendationsScreen },
  { name: 'Preferences', path: 'preferences', component: PreferencesScreen, requiresSignIn: true },
];
