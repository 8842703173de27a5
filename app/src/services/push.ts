import { randomUUID } from 'expo-crypto';
import { getPorts, type Unsubscribe } from '../ports';
import type { PushGateway } from '../push-gateway';
import { usePushStore } from '../stores/push';
import { reportUnexpectedError } from '../utils/errors';
import { watchResume } from './client/watch-resume';
import { openAlert, showAlertToast, watchAlerts } from './notification-alerts';

function registerDevice(gateway: PushGateway): void {
  const deviceToken = usePushStore.getState().deviceToken ?? randomUUID();
  usePushStore.setState({ deviceToken });
  gateway
    .register(deviceToken)
    .then((permission) => usePushStore.setState({ permission }), reportUnexpectedError);
}

function connectGateway(gateway: PushGateway): Unsubscribe {
  const subscriptions = [
    // The permission can change in the system settings, and a registration can fail while offline.
    watchResume(() => registerDevice(gateway)),
    gateway.onNotification(openAlert),
  ];
  registerDevice(gateway);

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    gateway.unregister().catch(reportUnexpectedError);
  };
}

/** Without a gateway, alerts are toasts. */
export function startPushService(): Unsubscribe {
  const { pushGateway } = getPorts();
  return pushGateway ? connectGateway(pushGateway) : watchAlerts(showAlertToast);
}
