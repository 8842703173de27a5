import { defineNotificationKind } from '../kind';

export const newsNotificationKinds = {
  news_published: defineNotificationKind<{ postId: string; postTitle: string }>({
    category: 'news',
    text: { title: 'News from {{building}}', body: '{{postTitle}}' },
    getPath: ({ postId }) => `news/${postId}`,
  }),
};
