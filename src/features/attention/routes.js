import NeedsAttentionScreen from './screens/NeedsAttentionScreen.jsx';

export const attentionRoutes = [{ name: 'NeedsAttention', component: NeedsAttentionScreen }];
