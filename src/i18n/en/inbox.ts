export const inbox = {
  title: 'Notifications',
  unreadLabel: 'Notifications, {{count, number}} unread',
  unread: 'Unread',
  unreadCount: 'Unread {{count, number}}',
  markRead: 'Mark as read: {{title}}',
  markAllRead: 'Mark all as read',
  allMarkedRead: 'All marked as read',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'New and overdue tasks, ended holds and reminders arrive here.',
  noUnreadTitle: 'You’re all caught up',
  noUnreadMessage: 'You have read every notification.',
  showAll: 'Show all',
};
