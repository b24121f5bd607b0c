export const setNotificationHandler = jest.fn();
