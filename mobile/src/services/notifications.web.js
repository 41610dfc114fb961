// A page cannot schedule a notification for a time when it is closed.
const nothing = async () => {};

export const readNotificationPermission = async () => 'unsupported';
export const askNotificationPermission = readNotificationPermission;
export const scheduleNotification = nothing;
export const cancelScheduledNotifications = nothing;
export const dismissShownNotifications = nothing;
export const onNotificationTap = () => nothing;
