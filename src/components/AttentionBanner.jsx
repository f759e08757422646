import { useNavigation } from '@react-navigation/native';

import Banner from './Banner.jsx';
import { useFormatter } from '../contexts/LocaleContext.jsx';
import { useAttentionItems } from '../hooks/useAttentionItems.js';

export default function AttentionBanner() {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const { conflicts, rejections, failingFeeds } = useAttentionItems();
  const summaries = [
    conflicts.length > 0 && formatCount(conflicts.length, 'double booking'),
    rejections.length > 0 && `${formatCount(rejections.length, 'change')} not saved`,
    failingFeeds.length > 0 && `${formatCount(failingFeeds.length, 'calendar')} not updating`,
  ].filter(Boolean);
  if (summaries.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={`Needs attention: ${summaries.join(', ')}`}
      onPress={() => navigation.navigate('NeedsAttention')}
    />
  );
}
