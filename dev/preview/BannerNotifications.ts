import type { LocalNotification } from '../../src/services/LocalNotifications';
import { FakeLocalNotifications } from '../standIns/FakeLocalNotifications';

const BANNER_DURATION_MS = 5_000;

/** Shows the newest notification as a banner at the top of the page. */
export class BannerNotifications extends FakeLocalNotifications {
  async displayNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'denied') {
      return;
    }
    const title = document.createElement('strong');
    title.textContent = notification.title;
    const banner = document.createElement('button');
    banner.append(title, notification.body);
    banner.onclick = () => {
      banner.remove();
      this.pressNotification(notification);
    };
    document.getElementById('notifications')!.replaceChildren(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }
}
