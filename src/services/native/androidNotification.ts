import notifee, { type AndroidChannel, type NotificationAndroid } from '@notifee/react-native';
import { theme } from '../../theme';

/** Creates `channel` if it is missing, and returns the options that all of the app's notifications share. */
export async function createAndroidOptions(channel: AndroidChannel): Promise<NotificationAndroid> {
  return {
    channelId: await notifee.createChannel(channel),
    smallIcon: 'ic_notification',
    color: theme.colors.primary,
    // Without a press action, a press does not open the app.
    pressAction: { id: 'default' },
  };
}
