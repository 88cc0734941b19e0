export const dates = {
  justNow: 'Just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} h ago',
  yesterday: 'Yesterday',
  todayAt: 'Today, {{time}}',
  yesterdayAt: 'Yesterday, {{time}}',
} as const;
